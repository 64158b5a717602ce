// More than any plan shows, so that one cached entry serves both, and few enough to keep it small.
const DEFINITIONS_KEPT = 5;
const RELATED_WORDS_KEPT = 24;

const firstDistinct = (words) => [...new Set(words)].slice(0, RELATED_WORDS_KEPT);

/** One meaning for each part of speech that has a definition, in order of first appearance, with no text twice. */
export function groupMeanings(meanings) {
  const partOf = ({ partOfSpeech }) => partOfSpeech.toLowerCase();
  return [...new Set(meanings.map(partOf))]
    .map((partOfSpeech) => {
      const same = meanings.filter((meaning) => partOf(meaning) === partOfSpeech);
      const definitions = same.flatMap((meaning) => meaning.definitions);
      return {
        partOfSpeech,
        definitions: definitions
          .filter(({ text }, index) => definitions.findIndex((other) => other.text === text) === index)
          .slice(0, DEFINITIONS_KEPT),
        synonyms: firstDistinct(same.flatMap((meaning) => meaning.synonyms)),
        antonyms: firstDistinct(same.flatMap((meaning) => meaning.antonyms)),
      };
    })
    .filter(({ definitions }) => definitions.length > 0);
}
