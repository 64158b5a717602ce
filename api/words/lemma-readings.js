import { NOUN, VERB } from '../lexicon/parts-of-speech.js';

const LEAST_SHARE = 0.03;

/**
 * `readingsOf(text)` gives the dictionary forms that a word or phrase may stand for, likeliest first, as
 * `{ first, share, part?, slot? }`. `first` is the form's first term; `part` and `slot` name the inflection, if any.
 */
export function createLemmaReader(terms, spellings) {
  /** Only a phrase's first word inflects if it is a verb (gave up), and only its last if it is a noun (love songs). */
  function inflectedPhraseReadings(text, part, inflectingWord) {
    return spellings
      .formsOf(text.match(inflectingWord)[0])
      .flatMap(terms.readingsOf)
      .filter(({ term }) => terms.parts[term] === part)
      .map(({ term, slot }) => ({
        first: terms.firstTermOf(text.replace(inflectingWord, terms.textOf(term))),
        part,
        slot,
        share: 0.7,
      }))
      .filter(({ first }) => first >= 0);
  }

  function inflectedReadings(text) {
    if (/\S \S/.test(text))
      return [...inflectedPhraseReadings(text, VERB, /\S+/), ...inflectedPhraseReadings(text, NOUN, /\S+(?=\s*$)/)];
    return terms
      .readingsOf(text)
      .map(({ term, slot, share }) => ({ first: terms.firstTermBeside(term), part: terms.parts[term], slot, share }));
  }

  function readingsOfSpelling(text) {
    const readings = inflectedReadings(text);
    const first = terms.firstTermOf(text);
    const share = readings.reduce((left, reading) => left - reading.share, 1);
    if (first >= 0 && share > LEAST_SHARE) readings.push({ first, share });
    return readings.sort((a, b) => b.share - a.share);
  }

  function firstFound(texts, tried) {
    for (const text of texts) {
      if (tried.has(text)) continue;
      tried.add(text);
      const readings = readingsOfSpelling(text);
      if (readings.length) return readings;
    }
    return undefined;
  }

  /** People join, hyphenate and space the same compound. */
  const compoundsOf = (text) => (/[ -]/.test(text) ? [' ', '-', ''].map((joint) => text.replace(/[ -]/g, joint)) : []);

  return function readingsOf(text) {
    const tried = new Set();
    return (
      firstFound([spellings.listedSpellingOf(text), text], tried) ??
      firstFound([...spellings.formsOf(text), ...compoundsOf(text)], tried) ??
      []
    );
  };
}
