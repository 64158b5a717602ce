import * as fc from 'fast-check';

import { changeRecords, differences, EMPTY_RECORD_SET, findRecord } from '../../../api/store/record-set.js';
import { assertProperty } from '../../support/property.js';

const id = fc.oneof(fc.nat(40).map(String), fc.constantFrom('constructor', '__proto__'));
const record = fc.record({ id, time: fc.constantFrom('1', '2', '3', '4') });
const change = fc.record({ put: fc.array(record, { maxLength: 20, size: 'max' }), remove: fc.array(id) });
const newestFirst = (a, b) => b.time.localeCompare(a.time) || (a.id < b.id ? -1 : 1);

test('a record set agrees with a sorted map, and knows what changed', () => {
  assertProperty(
    fc.property(fc.array(change), (changes) => {
      let set = EMPTY_RECORD_SET;
      let model = new Map();
      for (const { put, remove } of changes) {
        const [setBefore, modelBefore] = [set, model];
        set = changeRecords(set, { put, remove }, ({ time }) => time);
        model = new Map([...model].filter(([key]) => !remove.includes(key)).concat(put.map((each) => [each.id, each])));

        const ids = [...new Set([...modelBefore.keys(), ...model.keys()])];
        const changed = ids.filter((key) => model.get(key) !== modelBefore.get(key));
        expect(set.newestFirst).toEqual([...model.values()].sort(newestFirst));
        expect(ids.map((key) => findRecord(set, key))).toEqual(ids.map((key) => model.get(key)));
        expect(new Map(differences(setBefore, set))).toEqual(
          new Map(changed.map((key) => [key, modelBefore.get(key)])),
        );
      }
    }),
  );
});
