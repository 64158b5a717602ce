import * as fc from 'fast-check';

import {
  CONSONANTS,
  countSyllables,
  parsePhones,
  stressPatternOf,
  toArpabet,
  toIpa,
  VOWELS,
} from '../../../api/lexicon/phones.js';
import { assertProperty } from '../../support/property.js';

const SYMBOLS = [...CONSONANTS, ...VOWELS.flatMap((vowel) => [`${vowel}0`, `${vowel}1`, `${vowel}2`])];

test('any ARPAbet survives a round trip through bytes', () => {
  assertProperty(
    fc.property(fc.array(fc.constantFrom(...SYMBOLS), { minLength: 1 }), (symbols) => {
      const phones = Uint8Array.from(parsePhones(symbols.join(' ')));
      expect(toArpabet(phones)).toBe(symbols.join(' '));
      expect(countSyllables(phones)).toBe(symbols.filter((symbol) => /\d/.test(symbol)).length);
    }),
  );
});

test('an unknown symbol is refused', () => {
  expect(() => parsePhones('L QQ1 T')).toThrow('Not an ARPAbet phone');
});

test.each([
  ['M UW1 N', '1', 'mun'],
  ['AH0 B AH1 V', '01', 'əˈbʌv'],
  ['M UW1 N L AY2 T', '10', 'ˈmunˌlaɪt'],
  ['D IH0 S T R OY1', '01', 'dɪˈstɹɔɪ'],
  ['AH2 N D ER0 N IY1 TH', '001', 'ˌʌndɚˈniθ'],
  ['HH AE1 NG AW2 T', '10', 'ˈhæŋˌaʊt'],
])('%s has the beat %s and is written /%s/', (arpabet, pattern, ipa) => {
  expect(stressPatternOf(parsePhones(arpabet))).toBe(pattern);
  expect(toIpa(parsePhones(arpabet))).toBe(ipa);
});
