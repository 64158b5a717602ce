// Tries each setting of each curve in turn, and keeps the one that puts writers' choices highest.
import groupBy from 'lodash/groupBy.js';
import { DEVICE_SOURCE_ID } from '../../api/providers/sources.js';
import { mergeLists } from '../../api/search/merge.js';
import { CURVES, MOST_LIFT } from '../../api/search/normalise.js';
import { vetReply } from '../../api/search/vet-reply.js';

const SETTINGS = {
  lexicon: { halfway: [10, 20, 40, 80, 160], steep: [1, 1.5, 2] },
  service: { halfway: [3, 10, 30, 100], lift: [MOST_LIFT / 32, MOST_LIFT / 8, MOST_LIFT / 2, MOST_LIFT] },
};
const ROUNDS = 2;

/** For one type: each recorded query's lists as they are merged, and the words that writers chose for it. */
function casesOf(engine, type, pairs, recordings) {
  return Object.entries(groupBy(pairs, 0)).flatMap(([query, chosen]) => {
    const online = Object.entries(recordings.get(query) ?? {})
      .map(([source, reply]) => ({ source, rows: vetReply(engine, query, reply)[type] }))
      .filter(({ rows }) => rows.length > 0);
    const lists = [{ source: DEVICE_SOURCE_ID, rows: engine.find(query, type) }, ...online];
    return online.length > 0 ? [{ lists, wanted: new Set(chosen.map(([, word]) => word)) }] : [];
  });
}

/** Discounted gain: a chosen word counts for less the further down it is. */
function gainOf(cases, type, curves) {
  let gain = 0;
  for (const { lists, wanted } of cases) {
    mergeLists(lists, type, curves).forEach(({ row }, at) => (gain += wanted.has(row.word) / Math.log2(at + 2)));
  }
  return gain;
}

function fitType(cases, type) {
  let curves = CURVES;
  const sources = Object.keys(CURVES).filter((source) => CURVES[source][type]);
  for (let round = 0; round < ROUNDS; round++) {
    for (const source of sources) {
      for (const [name, values] of Object.entries(SETTINGS[source === DEVICE_SOURCE_ID ? 'lexicon' : 'service'])) {
        const tries = values.map((value) => ({
          ...curves,
          [source]: { ...curves[source], [type]: { ...curves[source][type], [name]: value } },
        }));
        const gains = tries.map((tried) => gainOf(cases, type, tried));
        curves = tries[gains.indexOf(Math.max(...gains))];
      }
    }
  }
  return curves;
}

/** The best curves for each type, and by how many percent curves fitted on one half beat the lexicon alone on the other. */
export function fitCurves(engine, pairsByType, recordings) {
  return Object.entries(pairsByType).map(([type, pairs]) => {
    const cases = casesOf(engine, type, pairs, recordings);
    const halves = [0, 1].map((half) => cases.filter((_, at) => at % 2 === half));
    const heldOut =
      gainOf(halves[0], type, fitType(halves[1], type)) + gainOf(halves[1], type, fitType(halves[0], type));
    const alone = gainOf(
      cases.map((one) => ({ ...one, lists: one.lists.slice(0, 1) })),
      type,
    );
    const curves = Object.entries(fitType(cases, type)).filter(([, byType]) => byType[type]);
    return {
      type,
      queries: cases.length,
      'held-out gain, %': (100 * (heldOut / alone - 1)).toFixed(1),
      ...Object.fromEntries(curves.map(([source, byType]) => [source, JSON.stringify(byType[type])])),
    };
  });
}
