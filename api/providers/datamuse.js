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
  // `rel_syn` is WordNet, which the lexicon has too. `ml` knows more words and takes phrases.
  synonym: (query, { isThesaurusThin }) => ({
    [isThesaurusThin || query.includes(' ') ? 'ml' : 'rel_syn']: query,
    max: 100,
  }),
  soundAlike: (query) => ({ sl: query, max: 100 }),
  homophone: (query) => ({ rel_hom: query, max: 100 }),
};
const FREQUENCY_SYLLABLES_AND_PARTS_OF_SPEECH = 'fsp';

const UNTAGGED_MEANINGS_KEPT = 5;

const frequencyTag = optional(number.pipe(z.number().positive()));

const schema = listOf(
  z
    .object({ word: text, numSyllables: optional(syllableCount), tags: optionalListOf(z.string()) })
    .transform(({ word, numSyllables, tags }) => ({
      word,
      syllables: numSyllables,
      frequency: frequencyTag.parse(tags.find((tag) => tag.startsWith('f:'))?.slice(2)),
      isName: tags.includes('prop') || undefined,
      isSynonym: tags.includes('syn'),
    })),
);

/** `ml` runs on into words that are merely related. It tags the true synonyms; with no tag, only its first few count. */
function closestInMeaning(rows) {
  const synonyms = rows.filter(({ isSynonym }) => isSynonym);
  return synonyms.length > 0 ? synonyms : rows.slice(0, UNTAGGED_MEANINGS_KEPT);
}

export const datamuse = {
  ...onlineSource('datamuse'),

  async fetchType(query, type, signal, hints = {}) {
    const constraint = CONSTRAINTS[type](query, hints);
    const key = process.env.EXPO_PUBLIC_DATAMUSE_KEY;
    const rows = await request('datamuse', {
      baseURL: process.env.EXPO_PUBLIC_DATAMUSE_URL || 'https://api.datamuse.com',
      url: '/words',
      params: {
        ...constraint,
        md: FREQUENCY_SYLLABLES_AND_PARTS_OF_SPEECH,
        ...(key && { [process.env.EXPO_PUBLIC_DATAMUSE_KEY_PARAM || 'k']: key }),
      },
      lacksKey: !key,
      schema,
      signal,
    });
    return scoredByPosition((constraint.ml ? closestInMeaning(rows) : rows).map(({ isSynonym, ...row }) => row));
  },
};
