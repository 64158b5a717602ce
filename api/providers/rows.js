/** Scores rows by their place, from 1 down, since raw scores compare neither between services nor between queries. */
export const scoredByPosition = (rows) => rows.map((row, position) => ({ ...row, score: 1 - position / rows.length }));

export const rowsOfWords = (words) => scoredByPosition([...new Set(words)].map((word) => ({ word })));
