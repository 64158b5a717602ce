import * as fc from 'fast-check';
import { decodeEntry, encodeEntry } from '../../../api/lexicon/entry-format.js';
import { assertProperty } from '../../support/property.js';

test('an entry survives encoding', () => {
  const [word, digit] = [fc.stringMatching(/^[abé]{1,5}$/), fc.nat(9)];
  const maybe = (value) => fc.option(value, { nil: undefined });
  const sense = fc.oneof(
    fc.record({ text: word, example: maybe(word), offset: maybe(fc.nat(16e6)) }),
    fc.record({ lemma: word, position: digit, example: maybe(word) }),
  );
  const meaning = fc.oneof(
    fc.record({
      part: digit,
      leads: fc.subarray([0, 1, 2]),
      lemma: word,
      positions: maybe(fc.array(digit, { minLength: 1 })),
    }),
    fc.record({
      part: digit,
      leads: fc.subarray([0, 1, 2]),
      senses: fc.array(sense, { minLength: 1 }),
      antonyms: fc.array(word),
    }),
  );
  assertProperty(
    fc.property(word, fc.array(meaning, { minLength: 1 }), (key, meanings) => {
      expect(decodeEntry(key, encodeEntry(key, meanings))).toEqual(meanings);
    }),
  );
});
