import { z } from 'zod';
import { lastWordOf } from '../text/clean-query.js';
import { request } from './request.js';
import { scoredByPosition } from './rows.js';
import { listOf, number, optional, optionalListOf, syllableCount, text } from './schemas.js';
import { onlineSource } from './sources.js';

// Constraints in one request are intersected, so each type needs its own. The rhyme relations take no phrases.
const CONSTRAINTS = {
  perfect: (query) => ({ rel_rhy: lastWordOf(query), max: 300 }),
  near: (query) => ({ rel_nry: lastWordOf(query), max: 100 }),
  synonym: (query) => ({ rel_syn: query, max: 100 }),
  soundAlike: (query) => ({ sl: query, max: 100 }),
  homophone: (query) => ({ rel_hom: query, max: 100 }),
};
const FREQUENCY_SYLLABLES_AND_PARTS_OF_SPEECH = 'fsp';

const frequencyTag = optional(number.pipe(z.number().positive()));

const schema = listOf(
  z
    .object({ word: text, numSyllables: optional(syllableCount), tags: optionalListOf(z.string()) })
    .transform(({ word, numSyllables, tags }) => ({
      word,
      syllables: numSyllables,
      frequency: frequencyTag.parse(tags.find((tag) => tag.startsWith('f:'))?.slice(2)),
      isName: tags.includes('prop') || undefined,
    })),
);

export const datamuse = {
  ...onlineSource('datamuse'),

  async fetchType(query, type, signal) {
    const key = process.env.EXPO_PUBLIC_DATAMUSE_KEY;
    const rows = await request('datamuse', {
      baseURL: process.env.EXPO_PUBLIC_DATAMUSE_URL || 'https://api.datamuse.com',
      url: '/words',
      params: {
        ...CONSTRAINTS[type](query),
        md: FREQUENCY_SYLLABLES_AND_PARTS_OF_SPEECH,
        ...(key && { [process.env.EXPO_PUBLIC_DATAMUSE_KEY_PARAM || 'k']: key }),
      },
      lacksKey: !key,
      schema,
      signal,
    });
    return scoredByPosition(rows);
  },
};
