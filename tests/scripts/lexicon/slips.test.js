import { parsePhones, toArpabet } from '../../../api/lexicon/phones.js';
import { learnAlignment } from '../../../scripts/lexicon/vocabulary/alignment.js';
import { dropSlips } from '../../../scripts/lexicon/vocabulary/slips.js';
import { words } from '../../support/vocabulary.js';

const alignment = learnAlignment(
  Array.from({ length: 5000 }, (_, id) => ({ word: words.textOf(id), phones: words.pronunciationsOf(id)[0] })).filter(
    ({ word }) => /^[a-z]+$/.test(word),
  ),
);

function check(entries, irregular = []) {
  const dictionary = new Map(Object.entries(entries).map(([word, sounds]) => [word, sounds.map(parsePhones)]));
  const lists = { corrections: new Map(), irregularWords: new Set(irregular) };
  const unsettled = dropSlips(dictionary, new Set(dictionary.keys()), alignment, lists);
  return { unsettled, soundsOf: (word) => dictionary.get(word).map(toArpabet) };
}

test('a sound that no letter accounts for is reported', () => {
  expect(check({ fern: ['F ER1 N Z'], burn: ['B ER1 N'] }).unsettled).toEqual(['fern: F ER1 N Z']);
});

test("an inflection that changes its stem's vowel is reported", () => {
  expect(check({ howl: ['HH AW1 L'], howling: ['HH OW1 L IH0 NG'] }).unsettled).toEqual(['howling: HH OW1 L IH0 NG']);
});

test('a doubtful reading beside a sound one is dropped', () => {
  const { unsettled, soundsOf } = check({ lamp: ['L AE1 N K', 'L AE1 M P'] });
  expect([unsettled, soundsOf('lamp')]).toEqual([[], ['L AE1 M P']]);
});

test('a word passed as irregular is left alone', () => {
  const colonel = { colonel: ['K ER1 N AH0 L'] };
  expect(check(colonel).unsettled).toHaveLength(1);
  expect(check(colonel, ['colonel']).unsettled).toEqual([]);
});
