// Multi-word rhymes: the listed phrases whose vowels follow the query's from one of its beats to the end.
import { createShortlist, sortByCost } from '../sound/shortlist.js';
import { createComparer } from './compare.js';
import { CROWDING_COSTS, SHARES } from './costs.js';
import { openPhraseTable } from './phrase-table.js';
import { spansOfQuery } from './query-spans.js';
import { keyAfter, keyOf } from './spans.js';

// Phrases are placed only this far down a mixed list, a little past the most rows that are shown.
const LAST_MIXED_PLACE = 110;
// Some are always lost as repeats, so this many times as many are kept at first.
const SPARE = 1.5;

export function createPhraseSearch(sections, words) {
  const table = openPhraseTable(sections, words);
  const comparerFor = createComparer(sections);

  /** A shortlist for the phrases that `accepts` passes, if that is given. */
  function shortlistFor({ gap, ceiling }, { isWide, limit, accepts }) {
    const list = createShortlist(Math.ceil(SPARE * (isWide ? limit : LAST_MIXED_PLACE / gap)), ceiling);
    const { add } = list;
    if (accepts) list.add = (match) => accepts(table.rowOf(table.wordsOf(match.phrase))) && add(match);
    return list;
  }

  function scan(query, shares, options) {
    const found = { perfect: shortlistFor(shares.perfect, options), near: shortlistFor(shares.near, options) };
    for (const span of spansOfQuery(query, words.accent, options)) {
      const key = keyOf(span.syllables);
      const first = table.shelfFrom(key);
      const end = table.shelfFrom(span.isOpen ? keyAfter(span.syllables) : key + 1);
      const compare = first < end && comparerFor(span);
      for (let shelf = first; shelf < end; shelf++) compare(shelf, found);
    }
    return found;
  }

  /** Whether a phrase only says the query again, or its rhyme word: "trust you" for "trust me", "high way" for highway. */
  function createRepeatTest({ sound, beatWord, isPhrase }) {
    const beatId = words.offeredIdOf(beatWord);
    const beatStem = beatId < 0 ? -1 : table.stemOf(beatId);
    const joined = sound.text.replace(/[ -]/g, '');
    return (ids, { word }) =>
      ids.some((id) => table.stemOf(id) === beatStem) ||
      word.replaceAll(' ', '') === joined ||
      (!isPhrase && joined.startsWith(word.slice(0, word.indexOf(' '))) && word.indexOf(' ') > 2);
  }

  /** Matches, cheapest first, with their rows. Each further one that starts or ends with the same word costs more. */
  function varied(matches, query, seen) {
    const isRepeat = createRepeatTest(query);
    const [firstCounts, lastCounts] = [new Map(), new Map()];
    const crowding = (counts, id) => {
      const count = counts.get(id) ?? 0;
      counts.set(id, count + 1);
      return Math.min(count, CROWDING_COSTS.mostPerWord);
    };
    const kept = [];
    for (const { phrase, cost } of sortByCost(matches)) {
      const ids = table.wordsOf(phrase);
      const row = table.rowOf(ids);
      if (seen.has(row.word) || isRepeat(ids, row)) continue;
      seen.add(row.word);
      const extra =
        crowding(firstCounts, table.stemOf(ids[0])) * CROWDING_COSTS.firstWord +
        crowding(lastCounts, table.stemOf(ids[ids.length - 1])) * CROWDING_COSTS.lastWord;
      kept.push({ text: row.word, row, cost: cost + extra, place: 0 });
    }
    return sortByCost(kept);
  }

  function placed(matches, { firstPlace, gap, freeCost, pointsPerPlace }, isWide) {
    let place = firstPlace - gap;
    for (const match of matches) {
      place = Math.max(place + gap, (match.cost - freeCost) / pointsPerPlace);
      match.place = Math.floor(place);
    }
    return isWide ? matches : matches.filter((match) => match.place <= LAST_MIXED_PLACE);
  }

  function search(query, options) {
    const shares = query.isPhrase ? SHARES.phrase : SHARES.word;
    const found = scan(query, shares, options);
    // A phrase that is perfect in any way of saying it is not also near.
    const seen = new Set();
    const listOf = (type) => placed(varied(found[type].matches(), query, seen), shares[type], options.isWide);
    return { perfect: listOf('perfect'), near: listOf('near') };
  }

  // One scan finds both types, which are asked for in turn.
  let last;

  /**
   * The query's 'perfect' or 'near' phrases, each `{ text, row, place }`, where `place` is the row that it deserves in a
   * list with single words. `isAlone` asks for a full list of up to `limit`, `match` for that many vowels to match, and
   * `accepts(row)` for a strict filter to choose among them.
   */
  function find(query, type, { match, limit, accepts, isAlone }) {
    const asked = [query, match, limit, accepts, isAlone];
    if (!last?.asked.every((value, at) => value === asked[at])) {
      const isWide = Boolean(isAlone || match);
      last = { asked, lists: search(query, { match: match ?? undefined, limit, accepts, isWide }) };
    }
    return last.lists[type];
  }

  return { find };
}
