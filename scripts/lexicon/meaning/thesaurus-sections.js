import maxBy from 'lodash/maxBy.js';
import { SHARE_STEPS } from '../../../api/lexicon/term-table.js';
import { MAX_INFLECTIONS, NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { createAssociates } from './associates.js';
import { chooseSynonyms } from './choose-synonyms.js';
import { antonymsOf } from './exclusions.js';
import { kindOf } from './kinds.js';
import { packTermLists, packTermSenses } from './pack-term-lists.js';
import { isIdentity } from './sensitive-terms.js';

/** List lengths by how common the word is: the file is read at every launch, and common words are what people search. */
const LIST_LIMITS = [
  { upToRank: 4000, synonyms: 100, associates: 30 },
  { upToRank: 10000, synonyms: 60, associates: 16 },
  { upToRank: 20000, synonyms: 24, associates: 6 },
  { upToRank: Infinity, synonyms: 12, associates: 0 },
];
const PHRASE_LIMITS = { synonyms: 12, associates: 0 };
// A word that a group names has at least this room, however rare it is.
const GROUP_ROOM = 18;
const OPPOSITES_KEPT = 3;
const LEAST_READING_SHARE = 0.06;
// The reader finds a plain inflection rarer than this by a slower search, which keeps the file small.
const RAREST_INDEXED_FORM = 10000;

const NO_LISTS = { rows: [], senses: [], opposites: [], associates: [] };

const mainTermOf = (lemma) => maxBy(lemma.terms, 'weight');

export function limitsOf({ text, familyRank, terms }) {
  const limits = text.includes(' ') ? PHRASE_LIMITS : LIST_LIMITS.find(({ upToRank }) => familyRank <= upToRank);
  const isInGroup = terms.some(({ groups }) => groups.some(({ isCore }) => isCore));
  return isInGroup ? { ...limits, synonyms: Math.max(limits.synonyms, GROUP_ROOM) } : limits;
}

/** The arrays that api/lexicon/term-table.js reads. */
export function packThesaurus(graph, rankedFor) {
  const { words, ownEntries, lemmas, readingsOf } = graph;
  const associatesOf = createAssociates(graph);
  const lists = new Map();
  for (const lemma of lemmas.values()) {
    const limits = limitsOf(lemma);
    const { rows, senses } = chooseSynonyms(lemma, rankedFor, limits.synonyms);
    const listed = new Set(rows.map(({ term }) => term.lemma));
    const associates = limits.associates ? associatesOf(lemma, limits.associates, listed) : [];
    const opposites = [...new Set(lemma.terms.flatMap(antonymsOf))].map((text) => lemmas.get(text));
    lists.set(lemma, {
      rows,
      senses,
      opposites: opposites
        .filter((other) => other?.id !== undefined)
        .slice(0, OPPOSITES_KEPT)
        .map(mainTermOf),
      associates: associates.map(mainTermOf),
    });
  }

  const used = new Set([...lists.values()].flatMap(({ rows }) => rows.map(({ term }) => term.lemma)));
  const all = [...lemmas.values()];
  const offered = all.filter((lemma) => lemma.id !== undefined).sort((a, b) => a.id - b.id);
  const spelledOut = all
    .filter(
      (lemma) => lemma.id === undefined && (used.has(lemma) || (lemma.listed.length && lists.get(lemma).rows.length)),
    )
    .sort((a, b) => (a.text < b.text ? -1 : 1));
  const wordTerms = offered.flatMap((lemma) => lemma.terms);
  const spelledTerms = spelledOut.flatMap((lemma) => lemma.terms);
  const terms = [...wordTerms, ...spelledTerms];
  const numberOf = new Map(terms.map((term, number) => [term, number]));

  const ownLists = terms.map((term) => (term === term.lemma.terms[0] ? lists.get(term.lemma) : NO_LISTS));
  const termLists = ownLists.map(({ rows, opposites, associates }) =>
    [...rows.map(({ term }) => term), ...opposites, ...associates].map((other) => numberOf.get(other)),
  );
  const firstTerms = terms.map((term) => numberOf.get(term.lemma.terms[0]));

  const termForms = new Uint16Array(terms.length * MAX_INFLECTIONS);
  terms.forEach((term, number) =>
    term.forms.forEach((spellings, slot) => {
      const form = spellings.map(words.listedSpellingOf).find(words.isOffered);
      // "Goods" and "means" are seldom the plurals of "good" and "mean".
      const isOtherWord = term.part === NOUN && lemmas.get(form)?.weight > term.weight;
      if (form && !isOtherWord) termForms[slot * terms.length + number] = words.offeredIdOf(form) + 1;
    }),
  );

  // "Are" is not to be read as a verb like "exists", nor "disabled" as one like "crippled".
  const standsAlone = (form) => ownEntries.has(form) || lemmas.get(form)?.terms.some(isIdentity);
  const isFoundBySearch = (form, ways) =>
    words.rankOf(form) > RAREST_INDEXED_FORM &&
    !lemmas.has(form) &&
    ways.every(({ term, slot }) => termForms[slot * terms.length + numberOf.get(term)] === words.offeredIdOf(form) + 1);
  const readings = [...readingsOf]
    .filter(([form, ways]) => words.isOffered(form) && !standsAlone(form) && !isFoundBySearch(form, ways))
    .flatMap(([form, ways]) => ways.map((reading) => ({ ...reading, id: words.offeredIdOf(form) })))
    .filter(({ term, share }) => share >= LEAST_READING_SHARE && numberOf.has(term))
    .sort((a, b) => a.id - b.id);

  const spelledStarts = [0];
  for (const { lemma } of spelledTerms) spelledStarts.push(spelledStarts.at(-1) + lemma.text.length);

  return {
    termWords: Uint16Array.from(wordTerms, (term) => term.lemma.id),
    termSpellings: new Uint8Array(Buffer.from(spelledTerms.map((term) => term.lemma.text).join(''), 'latin1')),
    termSpellingStarts: Uint32Array.from(spelledStarts),
    termParts: Uint8Array.from(terms, (term) => term.part),
    termForms,
    ...packTermLists(termLists, (number) => firstTerms[number]),
    ...packTermSenses(ownLists),
    termOppositeCounts: Uint8Array.from(ownLists, ({ opposites }) => opposites.length),
    termKinds: Uint8Array.from(terms, (term) => (term === term.lemma.terms[0] ? kindOf(mainTermOf(term.lemma)) : 0)),
    readingWords: Uint16Array.from(readings, ({ id }) => id),
    readingTerms: Uint16Array.from(readings, ({ term }) => numberOf.get(term)),
    readingCodes: Uint8Array.from(
      readings,
      ({ slot, share }) => Math.round(share * SHARE_STEPS) * MAX_INFLECTIONS + slot,
    ),
  };
}
