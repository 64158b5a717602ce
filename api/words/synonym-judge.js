import { PARTS_OF_SPEECH } from '../lexicon/parts-of-speech.js';

// How many of a word's best synonyms speak for it.
const NEAREST = 8;
const SIBLING_VOTE = 2;

/**
 * `judge(query, text, options)` weighs a synonym from another source. It gives null for an opposite, another thing of
 * the same kind, or a word outside the chosen `sense` or `phones`; otherwise `{ word, sense, partOfSpeech }`, with `word`
 * in the query's inflection. The source may add the word's `partOfSpeech` and the `siblings` that it listed beside it.
 */
export function createSynonymJudge(terms, words, readingsOf, synonyms) {
  const { keyOf } = synonyms;
  const firstsOf = (text) => readingsOf(text).map(({ first }) => first);
  const lists = (list, firsts) => list.some((term) => firsts.includes(terms.firstTermBeside(term)));

  const isOpposite = (ours, theirs) =>
    ours.some((first) =>
      terms
        .oppositesOf(first)
        .map(terms.firstTermBeside)
        .some((opposite) => theirs.includes(opposite) || lists(terms.synonymsOf(opposite, NEAREST), theirs)),
    );

  const isRivalOfKind = ([ours], [theirs]) => terms.kinds[ours] > 0 && terms.kinds[ours] === terms.kinds[theirs];

  /** A dictionary form in each inflection that the query may have, likeliest first. */
  function formsFor(query, first) {
    const ownTerms = [];
    for (let term = first; term < terms.count && terms.firstTermBeside(term) === first; term++) ownTerms.push(term);
    return readingsOf(query)
      .flatMap((reading) => ownTerms.map((term) => synonyms.inflectedAs(term, reading)))
      .filter((word) => word !== -1);
  }

  function formsOfText(query, text) {
    const first = terms.firstTermOf(text);
    return first < 0 ? [keyOf(text)] : [...formsFor(query, first), keyOf(text)];
  }

  /** The meaning that lists most of the word's companions: its siblings in the source, and its own synonyms. */
  function likeliestMeaning(query, meanings, theirs, siblings) {
    const votes = new Map();
    for (const first of theirs) {
      for (const term of terms.synonymsOf(first, NEAREST))
        for (const word of formsFor(query, terms.firstTermBeside(term))) votes.set(word, 1);
    }
    for (const text of siblings) for (const word of formsOfText(query, text)) votes.set(word, SIBLING_VOTE);
    const tallies = meanings.map(({ rows }) => rows.reduce((sum, { word }) => sum + (votes.get(word) ?? 0), 0));
    const most = Math.max(...tallies);
    return most > 0 ? meanings[tallies.indexOf(most)] : undefined;
  }

  return function judge(query, text, { sense, phones, partOfSpeech, siblings = [] } = {}) {
    const all = synonyms.meaningsOf(query);
    const chosen = synonyms.chosenMeaningsOf(query, { sense, phones });
    const forms = formsOfText(query, text);
    const isOwn = ({ word }) => forms.includes(word);
    const listed = synonyms.synonymsOf(query, { sense, phones }).find(isOwn);
    if (listed) return listed;
    if (all.some(({ rows }) => rows.some(isOwn))) return null;

    const [ours, theirs] = [firstsOf(query), firstsOf(text)];
    const isVouchedFor = theirs.some((first) => lists(terms.synonymsOf(first), ours));
    if (!isVouchedFor && (isOpposite(ours, theirs) || isOpposite(theirs, ours) || isRivalOfKind(ours, theirs)))
      return null;

    const isOfClass = ({ part }) => !partOfSpeech || PARTS_OF_SPEECH[part] === partOfSpeech;
    const ofClass = all.filter(isOfClass);
    const meaning =
      likeliestMeaning(query, ofClass, theirs, siblings) ?? (ofClass.length === 1 ? ofClass[0] : undefined);
    const possible = meaning ? [meaning] : ofClass;
    const isNarrowed = chosen.length < all.length;
    if (isNarrowed && !(possible.length > 0 && possible.every((one) => chosen.includes(one)))) return null;
    return { word: forms[0], sense: meaning?.sense, partOfSpeech: PARTS_OF_SPEECH[meaning?.part] ?? partOfSpeech };
  };
}
