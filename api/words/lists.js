// Turns what the finders give into the rows of one group.
import { GROUP_LIMIT } from './result-types.js';
import { createEndingTest } from './sound/vowel-classes.js';

const acceptsAll = () => true;
const NO_WORDS = { found: [], seated: [] };

/** Gives matches one shape, since the loop that they all pass through slows down with each further one. */
const matchOf = ({ id, variant, text, kind, place, synonym, row }) => ({
  id,
  variant,
  text,
  kind,
  place,
  synonym,
  row,
});

/** Words and phrases in one list. Each phrase knows the `place`, from 0, that it deserves. */
function interleave(wordMatches, phraseMatches) {
  if (phraseMatches.length === 0) return wordMatches;
  const merged = [];
  let next = 0;
  for (const match of wordMatches) {
    while (next < phraseMatches.length && phraseMatches[next].place <= merged.length)
      merged.push(phraseMatches[next++]);
    merged.push(match);
  }
  return merged.concat(phraseMatches.slice(next));
}

/**
 * `list(search, type, options)` gives a group's first `limit` matches, each with a `row` that passes `accepts`.
 *
 * - `isStrict` says that `accepts` drops most rows, so that it has to choose among them as they are found.
 * - `kinds` keeps only those kinds of rhyme, and `match` those whose last so many vowels are the query's.
 * - `sense` keeps the synonyms of one sense.
 */
export function createLister({ words, spellings, listener, sounds, phrases, thesaurus, rowOf }) {
  // Words are told apart by id, which is far quicker than by text.
  const isSeen = new Uint8Array(words.offeredCount);

  /** A match's row in the search's variety of spelling. A phrase comes with its row, which is seldom in another. */
  function rowFor({ id, variant, text, row }, variety) {
    if (id !== undefined) return words.rowOf(spellings.listedIdOf(id, variety), variant);
    if (row?.rows.every((word) => spellings.listedIdOf(word.id, variety) === word.id)) return row;
    const listed = spellings.listedSpellingOf(text, variety);
    const listedId = words.offeredIdOf(listed);
    return listedId < 0 ? rowOf(listed) : words.rowOf(listedId);
  }

  /** Gives each match its row, and leaves out the query, second spellings and the rows that are not accepted. */
  function withRows(matches, search, accepts, limit) {
    if (matches.length === 0) return matches;
    const seenTexts = new Set(search.ownForms);
    isSeen.fill(0);
    for (const id of (search.ownIds ??= [...search.ownForms].map(words.offeredIdOf).filter((id) => id >= 0)))
      isSeen[id] = 1;
    const kept = [];
    for (let at = 0; at < matches.length && kept.length < limit; at++) {
      const match = matches[at];
      const row = rowFor(match, search.variety);
      if (row.id === undefined ? seenTexts.has(row.word) : isSeen[row.id]) continue;
      if (row.id === undefined) seenTexts.add(row.word);
      else isSeen[row.id] = 1;
      row.kind = match.kind;
      match.row = row;
      if (accepts(row)) kept.push(match);
    }
    return kept;
  }

  function listSynonyms(search, { sense, accepts, limit }) {
    const matches = thesaurus.synonymsOf(search.text, { sense, ...search.said }).map((synonym) => {
      const { word } = synonym;
      return typeof word === 'number' ? matchOf({ id: word, synonym }) : matchOf({ text: word, synonym });
    });
    const kept = withRows(matches, search, accepts, limit);
    for (const { row, synonym } of kept) {
      row.sense = synonym.sense;
      row.partOfSpeech = synonym.partOfSpeech;
    }
    return kept;
  }

  /** Whether one pronunciation of a word ends in the query's last `count` vowels. */
  function createVowelTest({ mainWays }, count) {
    const endsAlike = createEndingTest(
      mainWays.flatMap(({ phones, spoken }) => spoken?.map((way) => way.flat()) ?? [phones]),
      count,
      words.accent,
    );
    return (id, variant) => endsAlike(listener.heardAs(id, variant));
  }

  function listRhymingWords(search, type, { kinds, match, accepts, isStrict }, limit) {
    const { query } = search;
    if (kinds && !kinds.some((kind) => kind !== 'phrase' && (kind === 'exact') === (type === 'perfect')))
      return NO_WORDS;
    const sharesLastVowels = match && createVowelTest(query, match);
    const admits =
      (isStrict || match) &&
      ((id, variant) => accepts(words.rowOf(id, variant)) && (!match || sharesLastVowels(id, variant)));
    // A few matches are always dropped. If too many are, the search is widened.
    for (let size = Math.ceil(limit * 1.15) + 15; ; size *= 3) {
      const { matches, hasMore } = sounds.find(query, type, { size, admits, kinds });
      const found = withRows(matches, search, accepts, Infinity);
      const seated = sounds.seat(found, { kinds, isFiltered: isStrict });
      if (seated.length >= limit || !hasMore) return { found, seated };
    }
  }

  function listRhymingPhrases(search, type, { kinds, match, accepts, isStrict, limit }) {
    if (kinds && !kinds.includes('phrase')) return [];
    const found = phrases.find(search.query, type, {
      match,
      limit,
      accepts: isStrict ? accepts : undefined,
      isAlone: kinds?.length === 1,
    });
    const matches = found.map(({ text, place, row }) => matchOf({ text, place, row, kind: 'phrase' }));
    return withRows(matches, search, accepts, limit);
  }

  return function list(search, type, { accepts = acceptsAll, limit = GROUP_LIMIT, sense, kinds, match, isStrict }) {
    if (type === 'synonym') return listSynonyms(search, { sense, accepts, limit });
    if (type !== 'perfect' && type !== 'near')
      return withRows(sounds.find(search.query, type).matches.map(matchOf), search, accepts, limit);
    const options = { kinds: kinds?.length ? kinds : undefined, match, accepts, isStrict, limit };
    const phraseMatches = listRhymingPhrases(search, type, options);
    const wordLimit = limit - phraseMatches.filter(({ place }) => place < limit).length;
    const { found, seated } = listRhymingWords(search, type, options, wordLimit);
    const listed = interleave(seated, phraseMatches);
    if (seated.length === found.length) return listed.slice(0, limit);
    // A word that was left waiting for others to go first can sit behind phrases too.
    const all = [...new Set([...listed, ...found])];
    return sounds.seat(all, { kinds: options.kinds, isFiltered: isStrict }).slice(0, limit);
  };
}
