import uniqBy from 'lodash/uniqBy.js';

/** Scores rows by their place, from 1 down, since raw scores compare neither between services nor between queries. */
export const scoredByPosition = (rows) => rows.map((row, position) => ({ ...row, score: 1 - position / rows.length }));

/** A dictionary's synonyms from its senses, each `{ partOfSpeech, synonyms }`. A word keeps its first sense. */
export function rowsOfSenses(senses) {
  const rows = senses.flatMap(({ partOfSpeech, synonyms }, senseNumber) =>
    synonyms.map((word) => ({ word, partOfSpeech, senseNumber })),
  );
  return scoredByPosition(uniqBy(rows, 'word'));
}
