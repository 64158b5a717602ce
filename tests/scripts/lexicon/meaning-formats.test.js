import * as fc from 'fast-check';
import { openTermLists } from '../../../api/lexicon/term-lists.js';
import { openTextBlocks } from '../../../api/lexicon/text-blocks.js';
import { packTermLists } from '../../../scripts/lexicon/meaning/pack-term-lists.js';
import { packTextBlocks } from '../../../scripts/lexicon/meaning/pack-text-blocks.js';
import { assertProperty } from '../../support/property.js';

const word = fc.stringMatching(/^[abé]{1,5}$/);

test('text blocks give back each text, and nothing for other keys', () => {
  const text = fc.stringMatching(/^[abé \t,A1]{0,60}$/).map((piece) => piece.repeat(20));
  assertProperty(
    fc.property(fc.array(fc.tuple(word, text), { minLength: 1, maxLength: 80, size: 'max' }), word, (pairs, other) => {
      const texts = new Map(pairs);
      const valueOf = openTextBlocks(packTextBlocks(texts));
      for (const key of [...texts.keys(), other]) expect(valueOf(key)).toBe(texts.get(key));
    }),
    { numRuns: 40 },
  );
});

test('text blocks refuse a text that they could not give back', () => {
  expect(() => packTextBlocks(new Map([['rain', 'two\nlines']]))).toThrow('Not one line');
});

test('term lists give back any slice of any list', () => {
  const LIST_COUNT = 40;
  const list = fc.uniqueArray(fc.nat(LIST_COUNT - 1), { maxLength: 30, size: 'max' });
  const lists = fc.array(list, { minLength: LIST_COUNT, maxLength: LIST_COUNT });
  assertProperty(
    fc.property(lists, fc.nat(10), fc.nat(40), (all, from, to) => {
      const slice = openTermLists(packTermLists(all, (term) => term));
      expect(all.map((_, number) => slice(number, from, to))).toEqual(all.map((items) => items.slice(from, to)));
    }),
    { numRuns: 50 },
  );
});
