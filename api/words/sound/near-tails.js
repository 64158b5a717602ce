// Finds the indexed tails that sound close to a query's tail.
import { OUT_OF_REACH, SOUND_COUNT, isVowelSound } from './distance.js';
import { LONGEST_TAIL, USABILITY_STEP, shelfOf } from './rhyme-index.js';

const VOWEL_SOUNDS = [...Array(SOUND_COUNT).keys()].filter(isVowelSound);

/** The shapes of tail that can rhyme with the meter's, the closest first. Only its own vowel may change length. */
function shapesFor({ vowel, length, shapeOf }) {
  const shapes = [...VOWEL_SOUNDS.map((other) => shapeOf(other, length)), shapeOf(vowel, length + 1)];
  if (length > 1) shapes.push(shapeOf(vowel, length - 1));
  return shapes
    .filter((shape) => shape.least < OUT_OF_REACH && shape.length <= LONGEST_TAIL)
    .sort((a, b) => a.least - b.least);
}

function searchShelf(index, meter, shape, taker) {
  const { shelfTails, syllableVowels, syllableClusters, tailCosts } = index;
  const { distanceTo, kindOf } = meter;
  const { vowel, length, least, cluster } = shape;
  const furthest = taker.furthestFor(shape);
  let room = taker.roomFor(shape);
  const shelf = shelfOf(vowel, length);
  if (least > furthest || least > room || shelfTails[shelf] === shelfTails[shelf + 1]) return;

  const [first, end] =
    cluster !== undefined
      ? index.tailsStartingWith([{ vowel, cluster }], length)
      : [shelfTails[shelf], shelfTails[shelf + 1]];
  for (let tail = first, start = index.startOf(shelf, length, first); tail < end; tail++, start += length) {
    let limit = room - tailCosts[tail] * USABILITY_STEP;
    if (limit < least) continue;
    if (limit > furthest) limit = furthest;
    const distance = distanceTo(shape, syllableVowels, syllableClusters, start, limit);
    if (distance > limit) continue;
    taker.take({
      tail,
      shape,
      start,
      distance,
      kind: kindOf(shape, syllableVowels, syllableClusters, start, distance),
    });
    room = taker.roomFor(shape);
  }
}

/**
 * Calls `taker.take({ tail, shape, start, distance, kind })` for each tail that is no further than
 * `taker.furthestFor(shape)`, and whose distance and best word together fit in `taker.roomFor(shape)`.
 */
export function findNearTails(index, meter, taker) {
  for (const shape of shapesFor(meter)) searchShelf(index, meter, shape, taker);
}
