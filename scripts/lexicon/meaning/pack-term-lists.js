import { LISTS_PER_START } from '../../../api/lexicon/term-lists.js';
import { GRADE_COUNT, NO_LABEL } from '../../../api/lexicon/term-senses.js';

const MAX_TERMS = 0xff00;
const MAX_LENGTH = 0xff;
const MODELS_TRIED = 24;
// Naming a model costs about as much as this many shared items save.
const LEAST_SHARED = 4;

/** What openStarts reads. */
function startsOf(lengths) {
  const starts = new Uint32Array(Math.ceil(lengths.length / LISTS_PER_START));
  lengths.reduce((start, length, number) => {
    if (number % LISTS_PER_START === 0) starts[number / LISTS_PER_START] = start;
    return start + length;
  }, 0);
  return starts;
}

/** Packs each term's `{ rows, senses }` from chooseSynonyms: the senses, and each row's sense and grade. */
export function packTermSenses(lists) {
  const termSynonymCounts = Uint8Array.from(lists, ({ rows }) => rows.length);
  const senseCounts = Uint8Array.from(lists, ({ senses }) => senses.length);
  const keys = lists.flatMap(({ senses }) => senses.map(({ key }) => key));
  const bytesOf = (valuesOf) => Uint8Array.from(lists.flatMap(valuesOf));
  return {
    termSynonymCounts,
    synonymStarts: startsOf(termSynonymCounts),
    synonymCodes: bytesOf(({ rows, senses }) =>
      rows.map((row) => senses.findIndex(({ key }) => key === row.sense.key) * GRADE_COUNT + row.grade),
    ),
    senseCounts,
    senseStarts: startsOf(senseCounts),
    senseKeyBytes: Uint8Array.from([0, 8, 16, 24].flatMap((shift) => keys.map((key) => (key >> shift) & 0xff))),
    senseLabels: bytesOf(({ rows, senses }) => senses.map(({ label }) => (label ? rows.indexOf(label) : NO_LABEL))),
  };
}

/** Packs one list of terms per term into the sections that api/lexicon/term-lists.js reads. */
export function packTermLists(lists, listNumberOf) {
  if (lists.length > MAX_TERMS || lists.some((list) => list.length > MAX_LENGTH)) {
    throw new Error('The thesaurus has outgrown its format');
  }
  const itemCount = lists.reduce((sum, list) => sum + list.length, 0);
  const sections = {
    listHighBytes: new Uint8Array(itemCount),
    listLowBytes: new Uint8Array(itemCount),
    listLengths: Uint8Array.from(lists, (list) => list.length),
    listStarts: startsOf(lists.map((list) => list.length)),
    listModels: new Uint16Array(lists.length),
  };

  const lastListedIn = new Int32Array(lists.length).fill(-1);
  function modelFor(number) {
    for (const term of lists[number]) lastListedIn[term] = number;
    let best = { shared: LEAST_SHARED - 1 };
    // A model is always an earlier list, so no chain of them can loop.
    for (const model of lists[number]
      .map(listNumberOf)
      .filter((other) => other < number)
      .slice(0, MODELS_TRIED)) {
      const shared = lists[model].reduce((sum, term) => sum + (lastListedIn[term] === number), 0);
      if (shared > best.shared) best = { model, shared };
    }
    return best.model;
  }

  let at = 0;
  lists.forEach((list, number) => {
    const model = modelFor(number);
    sections.listModels[number] = model ?? 0;
    for (const term of list) {
      const position = lists[model]?.indexOf(term) ?? -1;
      sections.listHighBytes[at] = position < 0 ? (term >> 8) + 1 : 0;
      sections.listLowBytes[at++] = position < 0 ? term & 0xff : position;
    }
  });
  return sections;
}
