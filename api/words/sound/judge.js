// How a text that need not be in the index rhymes with the query.
import { bestOf } from '../../order/best-of.js';
import { sameWayOf } from './homophones.js';
import { kindsOnBeats } from './kinds.js';
import { createPricer } from './pair-costs.js';
import { isPerfectOn } from './tails.js';

const tailsOfWay = ({ long, short }) => [...long, ...short];

const perfectWayOf = (query, other) =>
  other.ways.find((way) =>
    tailsOfWay(way).some(({ key, beat, onset }) =>
      query.tails.some(({ tail }) => tail.key === key && isPerfectOn(tail, beat, onset)),
    ),
  );

/** `judge(query, other)` gives `{ type, variant }` for a heard text, with a rhyme's `kind` and its `cost` in sound. */
export function createJudge(index, meterFor, accent) {
  function nearRhymeOn(own, meter, { beat, syllables }) {
    const vowels = syllables.map(({ vowel }) => vowel);
    const clusters = syllables.map(({ consonants }) => index.clusterOf(consonants));
    if (clusters.includes(-1)) return undefined;
    const shape = meter.shapeOf(vowels[0], vowels.length);
    const distance = meter.distanceTo(shape, vowels, clusters, 0, meter.furthest);
    const kind = kindsOnBeats(own.tail.beat, meter.kindOf(shape, vowels, clusters, 0, distance))[beat];
    return kind && distance <= meter.furthest ? { kind, distance } : undefined;
  }

  function nearRhymesWith(query, tails) {
    return query.tails.flatMap((own) => {
      const { meter, ownCost } = (own.judging ??= { meter: meterFor(own), ...createPricer(index, query, own) });
      const rhymes = tails.map((tail) => nearRhymeOn(own, meter, tail)).filter(Boolean);
      return rhymes.map(({ kind, distance }) => ({ type: 'near', variant: 0, kind, cost: ownCost + distance }));
    });
  }

  return function judge(query, other) {
    const same = sameWayOf(query, other, accent);
    if (same) return { type: 'homophone', variant: same.variant };
    const perfect = perfectWayOf(query, other);
    if (perfect) return { type: 'perfect', variant: perfect.variant, kind: 'exact', cost: 0 };
    return bestOf(nearRhymesWith(query, other.ways.slice(0, 1).flatMap(tailsOfWay)), ({ cost }) => -cost);
  };
}
