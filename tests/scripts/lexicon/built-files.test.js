import { gzipSync } from 'node:zlib';

import notices from '../../../assets/lexicon/notices.json';
import { readLexiconFileSync } from '../../support/lexicon.js';

test('the lexicon fits in 12 MB, and in 6 MB gzipped', () => {
  const [words, definitions] = ['words', 'definitions'].map(readLexiconFileSync);
  expect(words.length + definitions.length).toBeLessThanOrEqual(12e6);
  expect(gzipSync(words).length + gzipSync(definitions).length).toBeLessThanOrEqual(6e6);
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
