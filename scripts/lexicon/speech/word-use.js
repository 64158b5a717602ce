import once from 'lodash/once.js';
import { LOG_STEPS, readTable } from './tables.js';

const MILLION = 1e6;

export const SENTENCE_END = '</s>';

/** The rows of the `words` table, for a model from readLanguageModel. */
export function wordRowsOf({ words, logChance }) {
  const end = words.indexOf(SENTENCE_END);
  return words
    .map((word, id) => [word, -LOG_STEPS * logChance(id), -LOG_STEPS * logChance(id, end)])
    .filter(([word]) => /^[a-z'-]+$/.test(word));
}

/** Maps a word to `{ perMillion, endShare }`: how often it is said, and the share of its uses that end a sentence. */
export const readWordUse = once(
  () =>
    new Map(
      readTable('words').map(([word, rarity, endRarity]) => [
        word,
        { perMillion: MILLION * Math.exp(-rarity / LOG_STEPS), endShare: Math.exp(-endRarity / LOG_STEPS) },
      ]),
    ),
);
