import { gzipSync } from 'node:zlib';

import sumBy from 'lodash/sumBy.js';

import { ACCENTS } from '../../../api/lexicon/accents.js';
import { readSections } from '../../../api/lexicon/sections.js';
import notices from '../../../assets/lexicon/notices.json';
import { readLexiconFileSync } from '../../support/lexicon.js';

test('the lexicon fits in 20 MB, and in 10 MB gzipped', () => {
  const files = ['words', 'definitions', ...ACCENTS].map(readLexiconFileSync);
  expect(sumBy(files, 'length')).toBeLessThanOrEqual(20e6);
  expect(sumBy(files, (file) => gzipSync(file).length)).toBeLessThanOrEqual(10e6);
});

test("an accent's rhyme index is in its own file alone", () => {
  const hasIndex = (name) => 'listingIds' in readSections(readLexiconFileSync(name));
  expect(['words', ...ACCENTS].filter(hasIndex)).toEqual(ACCENTS);
});

test.each([
  ['CMU', 'Carnegie Mellon University'],
  ['SCOWL', 'Kevin Atkinson'],
  ['OpenSubtitles', 'ODC-BY'],
  ['WordNet', 'WordNet 3.1 Copyright 2011 by Princeton University'],
  ['Moby', 'public domain'],
  ['Newsreader', 'SIL Open Font License'],
])('the notice for %s names its owner or terms', (source, text) => {
  expect(notices.find(({ name }) => name.includes(source)).text).toContain(text);
});
