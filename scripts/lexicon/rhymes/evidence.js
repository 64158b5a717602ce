// What the bundled dictionaries show about how words are used.
import { readFileSync } from 'node:fs';
import once from 'lodash/once.js';
import { readMoby } from '../meaning/moby.js';
import { readPackageFile } from '../package-files.js';

const count = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);

const readCliches = () =>
  Array.from(readPackageFile('no-cliches/cliches.js').matchAll(/^ {2}'(.+)',?$/gm), ([, text]) =>
    text.replaceAll('\\', ''),
  );

const readStock = (name) =>
  new Set(
    readFileSync(new URL(`data/${name}-words.txt`, import.meta.url), 'utf8')
      .replace(/^#.*/, '')
      .match(/\S+/g),
  );

/**
 * `breadth` counts the Moby entries that list a word or phrase. `endings` counts the set phrases and WordNet example
 * sentences that end in a word. `stocks` are the words that each kind of writing ends its lines on.
 */
export const gatherEvidence = once((wordNet) => {
  const breadth = new Map();
  const headwords = new Set();
  for (const [headword, related] of readMoby()) {
    headwords.add(headword);
    for (const text of related) count(breadth, text);
  }
  const cliches = readCliches();
  const endings = new Map();
  for (const text of [...wordNet.synsets.flatMap(({ examples }) => examples), ...breadth.keys(), ...cliches]) {
    const lastSpace = text.lastIndexOf(' ');
    if (lastSpace > 0) count(endings, text.slice(lastSpace + 1).replace(/[.?!]+$/, ''));
  }
  return {
    breadth,
    headwords,
    endings,
    cliches,
    stocks: { pop: readStock('pop'), rap: readStock('rap'), verse: readStock('verse') },
  };
});
