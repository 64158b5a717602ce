import { isClinical, isExplicit, isSlur } from '../../../api/text/offensive.js';
import { createPronouncerFrom } from '../../../api/words/pronounce.js';
import { isNewSlang, placeOf, stemRankOf } from './ranking.js';
import { ORDINARY_SIZE } from './selection.js';
import { findRespellings } from './spelling-pairs.js';

// A rare word is offered only if it is short or has a homophone, so longer ones are not worth pronouncing.
const MAX_RARE_LETTERS = 8;

function entryOf(word, { pronunciations, isGuess = false }, { sources, realWords }) {
  return {
    word,
    display: sources.displays.get(word),
    pronunciations,
    isGuess,
    size: sources.sizes.get(word),
    place: placeOf(word, sources),
    rank: undefined,
    isReal: realWords.has(word),
    isOffered: false,
    isProper: sources.properWords.has(word),
    isSlang: isNewSlang(word, sources),
    isClinical: isClinical(word),
    isExplicit: isExplicit(word),
    isSlur: isSlur(word),
    variety: undefined,
    commonerSpelling: undefined,
  };
}

/** Pronounces the real words that CMUdict lacks, shortest first so that each can serve as the stem of the next. */
function addMissingWords(entries, checked, respellings, guess) {
  const { sources, fitWords } = checked;
  const pronounce = createPronouncerFrom((text) => {
    const entry = entries.get(text) ?? entries.get(respellings.get(text)?.standard);
    return entry && { ...entry, rank: entry.isReal ? stemRankOf(text, sources) : Infinity };
  }, guess);
  const isWanted = (word) =>
    !(sources.sizes.get(word) > ORDINARY_SIZE) ||
    word.length <= MAX_RARE_LETTERS ||
    placeOf(word, sources) ||
    sources.addedWords.has(word);
  const missing = [...fitWords].filter((word) => !entries.has(word) && isWanted(word));
  for (const word of missing.sort((a, b) => a.length - b.length)) {
    const found = pronounce(respellings.get(word)?.standard ?? word);
    if (found.pronunciations.length > 0) entries.set(word, entryOf(word, found, checked));
  }
}

/** Groups the spellings of each word, commonest first. They share their pronunciations and their place. */
function groupSpellings(entries, respellings, checked) {
  const { american, british } = checked.sources;
  const groups = new Map();
  for (const [word, { standard, isRegional }] of respellings) {
    const head = entries.get(respellings.get(standard)?.standard) ?? entries.get(standard);
    if (!head || head.word === word || !checked.fitWords.has(head.word)) continue;
    const entry = entryOf(word, head, checked);
    entries.set(word, entry);
    if (isRegional && !american.has(word)) entry.variety = 'british';
    if (isRegional && american.has(standard) && !british.has(standard)) head.variety = 'american';
    groups.set(head, [...(groups.get(head) ?? [head]), entry]);
  }
  for (const group of groups.values()) {
    const isAccented = /[^a-z]/.test(group[0].word);
    const commonestFirst = [...group].sort((a, b) => (a.place ?? 1e9) - (b.place ?? 1e9));
    const [commonest, ...others] = isAccented ? group : commonestFirst;
    commonest.place = commonestFirst[0].place;
    commonest.otherSpellings = others;
    for (const other of others) other.commonerSpelling = commonest.word;
  }
}

/** An entry for every word that has or can be given a pronunciation. */
export function buildEntries(checked, guess) {
  const respellings = findRespellings(checked.fitWords, checked.sources);
  const entries = new Map();
  for (const [word, pronunciations] of checked.dictionary)
    entries.set(word, entryOf(word, { pronunciations }, checked));
  addMissingWords(entries, checked, respellings, guess);
  groupSpellings(entries, respellings, checked);
  return [...entries.values()];
}
