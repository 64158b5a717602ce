import { dictionary, nat, oneof, property, stringMatching, uint16Array, uint32Array, uint8Array } from 'fast-check';
import { packSections, readSections } from '../../../api/lexicon/sections.js';
import { assertProperty } from '../../support/property.js';

const anySections = dictionary(stringMatching(/^[a-z]{1,8}$/), oneof(uint8Array(), uint16Array(), uint32Array()));

test('packed arrays read back the same', () => {
  assertProperty(
    property(anySections, (sections) => {
      expect(readSections(packSections(sections))).toEqual({ ...sections });
    }),
  );
});

test('a file cut short anywhere is refused', () => {
  assertProperty(
    property(anySections, nat(), (sections, cut) => {
      const bytes = packSections(sections);
      expect(() => readSections(bytes.subarray(0, cut % bytes.length))).toThrow(/lexicon file/);
    }),
  );
});

test('a web page served in its place is refused', () => {
  expect(() => readSections(new TextEncoder().encode('<!doctype html><p>Not found'))).toThrow('Not a lexicon file');
});
