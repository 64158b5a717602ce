import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

/** The texts in the committed table of phrases. */
export const readListedPhrases = () =>
  gunzipSync(readFileSync('scripts/lexicon/speech/data/phrases.tsv.gz'))
    .toString()
    .match(/^[^\t]+/gm);
