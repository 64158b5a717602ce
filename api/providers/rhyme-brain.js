import { z } from 'zod';
import { lastWordOf } from '../text/clean-query.js';
import { oncePerSearch, request } from './request.js';
import { scoredByPosition } from './rows.js';
import { listOf, number, optional, syllableCount, text } from './schemas.js';
import { onlineSource } from './sources.js';

const PERFECT_SCORE = 300;
const LOWEST_USEFUL_SCORE = 228;
const OFFENSIVE_FLAG = 'a';

// In recorded replies, each step of its frequency about doubles the lexicon's uses per million words.
const ONCE_PER_MILLION = 19;
const HIGHEST_STEP = 34;
const usesPerMillion = optional(
  number.pipe(z.number().max(HIGHEST_STEP)).transform((step) => 2 ** (step - ONCE_PER_MILLION)),
);

// Its documentation says `frequency`, and its replies `freq`.
const schema = listOf(
  z.object({
    word: text,
    score: number,
    freq: usesPerMillion,
    frequency: usesPerMillion,
    syllables: optional(syllableCount),
    flags: z.string().catch(''),
  }),
);

const fetchRhymes = oncePerSearch((query, signal) =>
  request('rhymebrain', {
    baseURL: process.env.EXPO_PUBLIC_RHYMEBRAIN_URL || 'https://rhymebrain.com',
    url: '/talk',
    params: { function: 'getRhymes', word: lastWordOf(query), lang: 'en' }, // `function` must come first.
    schema,
    signal,
  }),
);

function typeOf({ score }) {
  if (score >= PERFECT_SCORE) return 'perfect';
  return score >= LOWEST_USEFUL_SCORE ? 'near' : null;
}

export const rhymeBrain = {
  ...onlineSource('rhymebrain'),

  async fetchType(query, type, signal) {
    const rhymes = await fetchRhymes(query, signal);
    // The flag does not tell a slur from swearing, so both go. The lexicon supplies swearing to those who ask.
    const rows = rhymes.filter((rhyme) => typeOf(rhyme) === type && !rhyme.flags.includes(OFFENSIVE_FLAG));
    return scoredByPosition(
      rows.map(({ word, syllables, freq, frequency = freq }) => ({ word, syllables, frequency })),
    );
  },
};
