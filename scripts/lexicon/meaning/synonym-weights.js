import { readFileSync } from 'node:fs';

/** Written by `npm run fit`. */
export const SYNONYM_WEIGHTS_FILE = new URL('data/synonym-weights.json', import.meta.url);

/** `{ sourceWeights, agreementWeights }`, by the names in EVIDENCE (noun, verb, modifier) and AGREEMENT. */
export const readSynonymWeights = () => JSON.parse(readFileSync(SYNONYM_WEIGHTS_FILE, 'utf8'));
