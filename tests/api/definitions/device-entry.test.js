import { deviceEntryOf } from '../../../api/definitions/device-entry.js';
import { openDictionary } from '../../../api/lexicon/dictionary.js';
import { createEngine } from '../../../api/words/engine.js';
import { readEngineFilesSync, readLexiconFileSync } from '../../support/lexicon.js';

const engine = createEngine(...readEngineFilesSync());
const dictionary = openDictionary(readLexiconFileSync('definitions'));

/** The entry that opens when `word` is tapped in one group of a search. */
function entryFrom(fromQuery, type, word) {
  const { variant, sense, partOfSpeech } = engine.find(fromQuery, type).find((row) => row.word === word);
  const entry = deviceEntryOf({ dictionary, engine }, { word, type, fromQuery, variant, sense, partOfSpeech });
  return { ...entry, texts: entry.senses.map(({ text }) => text), ipa: engine.describe(word, entry).ipa };
}

test.each([
  ['fear', 'tear', /drop/, /separate/],
  ['care', 'tear', /separate/, /drop/],
  ['kind', 'wind', /sinuous|coil|wrap/, /air moving/],
  ['bed', 'lead', /metal/, /take somebody/],
  ['face', 'bass', /music|low/, /fish/],
])('as a rhyme for %s, %s has only the senses that are said so', (query, word, first, unwanted) => {
  const { texts, isOneOfSeveral } = entryFrom(query, 'perfect', word);
  expect(texts[0]).toMatch(first);
  expect(texts.join()).not.toMatch(unwanted);
  expect(isOneOfSeveral).toBe(true);
});

test.each([
  ['sad', 'blue', /melancholy|spirits|despond/],
  ['azure', 'blue', /color/],
  ['departs', 'leaves', /go away/],
  ['fronds', 'leaves', /photosynthesis/],
])('as a synonym of %s, %s leads with that sense', (query, word, first) => {
  expect(entryFrom(query, 'synonym', word).texts[0]).toMatch(first);
});

test('a synonym is shown as it is said in that sense', () => {
  expect(entryFrom('rip', 'synonym', 'tear').ipa).toBe('tɛɹ');
  expect(entryFrom('teardrop', 'synonym', 'tear').ipa).toBe('tɪɹ');
});

test('the query itself keeps every sense, and leads with a chosen one', () => {
  const { senses } = deviceEntryOf({ dictionary, engine }, { word: 'tear' });
  expect(senses).toHaveLength(dictionary.lookUp('tear').length);
  const chosen = senses.at(-1).sense;
  expect(deviceEntryOf({ dictionary, engine }, { word: 'tear', sense: chosen }).senses[0].sense).toBe(chosen);
});
