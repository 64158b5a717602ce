import { readPackageFile } from '../package-files.js';

/** Yields `[headword, related words]`. The related words are loose, unranked, and of any sense or word class. */
export function* readMoby() {
  for (const line of readPackageFile('moby/words.txt').split(/\r?\n/)) {
    const [headword, ...related] = line.split(',');
    if (related.length) yield [headword, related];
  }
}
