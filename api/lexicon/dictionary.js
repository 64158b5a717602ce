import { unstretchedSpellingsOf, withFinalG, withoutAccents } from '../text/letters.js';
import { isExplicit } from '../text/offensive.js';
import { decodeEntry, ENTRY_PARTS, SENSES_PER_PART } from './entry-format.js';
import { readSections } from './sections.js';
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

  /** One class's senses. Where two lemmas share the class (lay, and lay from lie), each gets at least one. */
  function definitionsOf(meanings, word, headword) {
    let room = SENSES_PER_PART;
    return meanings.flatMap(({ lemma, part, senses }, at) => {
      const shown = senses.slice(0, Math.max(0, room - Math.min(1, meanings.length - 1 - at)));
      room -= shown.length;
      const label = lemma === headword ? '' : `(${lemma === word ? 'as' : 'from'} “${lemma}”) `;
      return shown.map((sense) => ({
        text: label + (sense.text ?? ownMeaningOf(sense.lemma, part).senses[sense.position].text),
        ...(sense.example && { example: sense.example }),
      }));
    });
  }

  return {
    has: (text) => findMeanings(text.toLowerCase()).length > 0,

    /**
     * `{ meanings, headword? }` or null, with one meaning per word class, commonest first. `headword` is the
     * dictionary form where that differs from the word. Swearing is left out of the word lists unless asked for.
     */
    lookUp(text, { showExplicit = false } = {}) {
      const word = text.toLowerCase();
      const found = findMeanings(word);
      if (!found.length) return null;
      const headword = found[0].lemma;
      const listed = (words) =>
        [...new Set(words)].filter((other) => other !== word && (showExplicit || !isExplicit(other)));
      const meanings = [...new Set(found.map(({ part }) => part))].map((part) => {
        const ofPart = found.filter((meaning) => meaning.part === part);
        return {
          partOfSpeech: ENTRY_PARTS[part],
          definitions: definitionsOf(ofPart, word, headword),
          synonyms: listed(ofPart[0].synonyms),
          antonyms: listed(ofPart[0].antonyms),
        };
      });
      return headword === word ? { meanings } : { meanings, headword };
    },
  };
}
