// Packs the on-device lexicon from npm packages into assets/lexicon/. The same packages give the same bytes.
// It makes a great many short-lived objects, so package.json gives it a larger young heap.
import { mkdirSync, writeFileSync } from 'node:fs';

import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pickBy from 'lodash/pickBy.js';

import { packSections } from '../api/lexicon/sections.js';
import { LEXICON_FOLDER } from './lexicon-files.js';
import { buildNotices } from './lexicon/notices.js';
import { buildMeaning } from './lexicon/meaning/index.js';
import { buildRhymeSections } from './lexicon/rhymes/index.js';
import { inEachAccent } from './lexicon/vocabulary/accents.js';
import { buildVocabulary } from './lexicon/vocabulary/index.js';
import { buildAccentSections, buildWordSections } from './lexicon/vocabulary/word-sections.js';

// Progress goes to standard error: `npm pack` runs this script, and its own output is read by other tools.
function step(name, build) {
  const start = performance.now();
  const result = build();
  console.error(`lexicon: ${name} (${((performance.now() - start) / 1000).toFixed(1)} s)`);
  return result;
}

function write(name, contents) {
  writeFileSync(new URL(name, LEXICON_FOLDER), contents);
  console.error(`lexicon: wrote ${name} (${(contents.length / 1e6).toFixed(2)} MB)`);
}

const vocabulary = step('vocabulary', buildVocabulary);
const meaning = step('meaning', () => buildMeaning(vocabulary));
const [us, gb] = step('accents', () => inEachAccent(vocabulary)).map((spoken) =>
  step(`${spoken.accent} rhymes`, () => ({ ...buildAccentSections(spoken), ...buildRhymeSections(spoken) })),
);
// Only one accent's file is ever loaded, so what the two have in common goes with the words.
const shared = pickBy(us, (array, name) => isEqual(array, gb[name]));

mkdirSync(LEXICON_FOLDER, { recursive: true });
write(
  'words.bin',
  packSections({
    ...vocabulary.sections,
    ...buildWordSections(vocabulary, meaning.definedWords),
    ...meaning.thesaurusSections,
    ...shared,
  }),
);
write('us.bin', packSections(omit(us, Object.keys(shared))));
write('gb.bin', packSections(omit(gb, Object.keys(shared))));
write('definitions.bin', packSections(meaning.definitionSections));
write('notices.json', JSON.stringify(buildNotices()));
