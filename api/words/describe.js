import { countSyllables, ipaSymbolsOf, stressPatternOf, toIpa } from '../lexicon/phones.js';
import { bestOf } from '../order/best-of.js';
import { isExplicit } from '../text/offensive.js';
import { PhraseRow } from './phrases/phrase-row.js';
import { matchingSounds } from './sound/matching-sounds.js';
import { queryFor } from './sound/query.js';

const copyOf = ({ word, display, variant, syllables, stress, frequency, isCommon, isExplicit, hasDefinition }) => ({
  word,
  display,
  variant,
  syllables,
  stress,
  frequency,
  isCommon,
  isExplicit,
  hasDefinition,
});

/** Joins each run of symbols that all match, or all do not. */
function runsOf(symbols, matching) {
  const runs = [];
  symbols.forEach((text, at) => {
    const isMatch = matching.includes(at);
    if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += text;
    else runs.push({ text, isMatch });
  });
  return runs;
}

/** Rows as plain objects for any text, in the lexicon or not. */
export function createDescriber(words, { pronounceAll, listenTo }) {
  function wordRowOf(word, variant = 0) {
    const id = words.idOf(word);
    if (id >= 0) return copyOf(words.rowOf(id, variant));
    const phones = pronounceAll(word)[0]?.pronunciations[variant];
    return copyOf({
      word,
      variant,
      syllables: phones && countSyllables(phones),
      stress: phones && stressPatternOf(phones),
      isCommon: false,
      isExplicit: isExplicit(word),
    });
  }

  function rowOf(text, variant) {
    if (!text.includes(' ')) return wordRowOf(text, variant);
    const rows = text.split(' ').map((word) => wordRowOf(word));
    return copyOf(new PhraseRow(rows, isExplicit(text)));
  }

  /** The phonetic spelling in runs, with those marked that match the query. `said` has each word's phones. */
  function markMatches(text, variant, said, query) {
    const spaced = (phones, at) =>
      ipaSymbolsOf(phones, words.accent).map((symbol, i) => (at > 0 && i === 0 ? ` ${symbol}` : symbol));
    // Sounds are compared as they are heard, wherever that leaves one for each symbol.
    const asSymbolised = ({ parts }) =>
      parts.flatMap(({ phones }, at) => (phones.length === said[at].length ? phones : [...said[at]]));
    const heard = listenTo(text).ways.filter((way) => way.variant === variant);
    const choices = heard.length > 0 ? heard.map(asSymbolised) : [said.flatMap((phones) => [...phones])];
    const alignments = choices.flatMap((phones) => query.ways.map((way) => matchingSounds(phones, way.phones)));
    return runsOf(said.flatMap(spaced), bestOf(alignments, ({ score }) => score)?.positions ?? []);
  }

  /** One pronunciation of one word, for a caller that needs nothing else of it. */
  function ipaOf(word, variant = 0) {
    const phones = pronounceAll(word)[0]?.pronunciations[variant];
    return phones && toIpa(phones, words.accent);
  }

  /** A text's row and `ipa` for one `variant`. Given a `query`, `ipaParts` marks the sounds that match it. */
  function describe(text, { variant: wanted, query, reading } = {}) {
    const parts = pronounceAll(text);
    // A saved variant may be another accent's, which has more of them.
    const variant = !text.includes(' ') && parts[0]?.pronunciations[wanted] ? wanted : 0;
    const said = parts.map(({ pronunciations }) => pronunciations[variant]);
    const description = {
      ...rowOf(text, variant),
      ipa: said.map((phones) => toIpa(phones, words.accent)).join(' ') || undefined,
      variantCount: parts.length === 1 ? parts[0].pronunciations.length : 1,
      isGuess: parts.length === 0 || parts.some(({ isGuess }) => isGuess),
    };
    if (!query || said.length === 0) return description;
    return { ...description, ipaParts: markMatches(text, variant, said, queryFor(listenTo(query), reading)) };
  }

  return { rowOf, ipaOf, describe };
}
