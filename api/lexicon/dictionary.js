import { unstretchedSpellingsOf, withFinalG, withoutAccents } from '../text/letters.js';
import { decodeEntry, LEADING_PLACES } from './entry-format.js';
import { readSections } from './sections.js';
import { senseIdOf, senseKeyOf } from './term-senses.js';
import { openTextBlocks } from './text-blocks.js';

/** What else the writer may have meant, most literal first. */
function respellingsOf(word) {
  const plain = withoutAccents(word);
  return [
    plain,
    plain.replace(/[^ -]+/g, (piece) => withFinalG(piece) ?? piece),
    ...[' ', '-', ''].map((joint) => plain.replace(/[ -]/g, joint)),
    plain.replace(/^'|'s?$/g, ''),
    ...unstretchedSpellingsOf(plain),
  ];
}

export function openDictionary(bytes) {
  const valueOf = openTextBlocks(readSections(bytes));
  function entryOf(key) {
    const encoded = valueOf(key);
    return encoded === undefined ? [] : decodeEntry(key, encoded);
  }
  const ownMeaningOf = (lemma, part) => entryOf(lemma).find((meaning) => meaning.senses && meaning.part === part);

  /** The key's meanings with the borrowed ones fetched, each naming its lemma. */
  const meaningsOf = (key) =>
    entryOf(key).map((meaning) =>
      meaning.senses ? { ...meaning, lemma: key } : { ...ownMeaningOf(meaning.lemma, meaning.part), ...meaning },
    );

  /** "Gave up" and "love songs" are found through the word that inflects. */
  function meaningsOfInflectedPhrase(phrase) {
    if (!phrase.includes(' ')) return [];
    return [/^\S*/, /\S*$/].flatMap((inflectingWord) =>
      entryOf(phrase.match(inflectingWord)[0])
        .filter(({ lemma }) => lemma)
        .flatMap(({ lemma, part }) =>
          meaningsOf(phrase.replace(inflectingWord, lemma)).filter((meaning) => meaning.part === part),
        ),
    );
  }

  function findMeanings(word) {
    for (const spelling of new Set([word, ...respellingsOf(word)])) {
      const direct = meaningsOf(spelling);
      const meanings = direct.length ? direct : meaningsOfInflectedPhrase(spelling);
      if (meanings.length) return meanings;
    }
    return [];
  }

  /** A meaning's senses, each with the `turn` that orders it among the word's others. */
  function sensesOf({ lemma, part, leads, senses, positions, antonyms }) {
    return (positions?.map((position) => senses[position]) ?? senses).map((stored, at) => {
      const { text, offset } = stored.lemma ? ownMeaningOf(stored.lemma, part).senses[stored.position] : stored;
      const sense = offset === undefined ? undefined : senseIdOf(senseKeyOf(part, offset));
      return {
        lemma,
        part,
        sense,
        text,
        example: stored.example,
        antonyms,
        turn: leads[at] ?? LEADING_PLACES.length + at,
      };
    });
  }

  return {
    has: (text) => findMeanings(text.toLowerCase()).length > 0,

    /**
     * A word's senses, commonest first, or none: `{ lemma, part, sense, text, example, antonyms }`. `lemma` is the
     * dictionary form, `part` indexes ENTRY_PARTS, and `sense` is WordNet's id, which the project's own senses lack.
     */
    lookUp: (text) =>
      findMeanings(text.toLowerCase())
        .flatMap(sensesOf)
        .sort((a, b) => a.turn - b.turn)
        .map(({ turn, ...sense }) => sense),
  };
}
