import { readPackageFile } from '../package-files.js';

/** Maps each headword to its related words, joined by commas. They are loose, unranked, and of any sense or class. */
export function readMobyEntries() {
  const entries = new Map();
  for (const line of readPackageFile('moby/words.txt').split(/\r?\n/)) {
    const comma = line.indexOf(',');
    if (comma > 0) entries.set(line.slice(0, comma), line.slice(comma + 1));
  }
  return entries;
}

/** Yields `[headword, related words]`. */
export function* readMoby() {
  for (const [headword, related] of readMobyEntries()) yield [headword, related.split(',')];
}
