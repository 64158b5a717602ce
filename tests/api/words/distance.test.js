import { array, integer, property } from 'fast-check';
import { canReach, createAlignment, createDistance, extend, SOUND_COUNT } from '../../../api/words/sound/distance.js';
import { assertProperty } from '../../support/property.js';

const distance = createDistance();
const word = array(integer({ min: 0, max: SOUND_COUNT - 1 }), { minLength: 1, maxLength: 8 });

test('a candidate is given up exactly when its cheapest alignment is out of reach', () => {
  assertProperty(
    property(word, word, (query, candidate) => {
      const alignment = createAlignment(query, query.map(distance.swapsFor), distance.gaps, candidate.length + 1);
      const { table, width } = alignment;
      candidate.forEach((sound, row) => {
        extend(alignment, row, row + 1, sound);
        const cheapest = Math.min(...table.subarray((row + 1) * width, (row + 2) * width));
        expect(canReach(alignment, row, sound, cheapest)).toBe(true);
        expect(canReach(alignment, row, sound, cheapest - 1)).toBe(false);
      });
    }),
  );
});
