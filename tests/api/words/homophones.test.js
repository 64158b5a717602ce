import { createEngine } from '../../../api/words/engine.js';
import { readEngineFilesSync } from '../../support/lexicon.js';

const engine = createEngine(...readEngineFilesSync());
const homophonesOf = (query) => engine.find(query, 'homophone').map(({ word }) => word);

test.each([
  ['a weak first vowel', 'accept', 'except'],
  ['a T said as D', 'latter', 'ladder'],
  ['a lost T', 'tracts', 'tracks'],
  ['a lost D', 'bands', 'bans'],
  ['the cot–caught merger', 'stock', 'stalk'],
  ['either of two stresses', 'incite', 'insight'],
  ['a stop after S', 'discussed', 'disgust'],
  ['a weak vowel before L', 'vial', 'vile'],
])('%s makes no difference: %s, %s', (_, one, other) => {
  expect(homophonesOf(one)).toContain(other);
  expect(homophonesOf(other)).toContain(one);
});

test.each([
  ['a stressed vowel', 'bitter', 'better'],
  ['a T before a stress', 'attend', 'addend'],
  ['a last T', 'seat', 'seed'],
  ['a moved stress', 'discus', 'discuss'],
  ['a vowel before R', 'card', 'cord'],
])('%s does: %s, %s', (_, one, other) => {
  expect(homophonesOf(one)).not.toContain(other);
});
