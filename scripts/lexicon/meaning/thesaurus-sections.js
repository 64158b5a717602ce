import { SHARE_STEPS } from '../../../api/lexicon/term-table.js';
import { MAX_INFLECTIONS, NOUN } from '../../../api/words/parts-of-speech.js';
import { createAssociates } from './associates.js';
import { wordClassPenaltyOf } from './rank-synonyms.js';

/** List lengths by how common the word is: the file is read at every launch, and common words are what people search. */
const LIST_LIMITS = [
  { upToRank: 5000, synonyms: 104, associates: 20 },
  { upToRank: 12000, synonyms: 48, associates: 10 },
  { upToRank: 25000, synonyms: 24, associates: 3 },
  { upToRank: Infinity, synonyms: 10, associates: 0 },
];
const PHRASE_LIMITS = { synonyms: 18, associates: 0 };
const LEAST_SCORE = 0.6;
// However rare the word, its few best candidates are worth showing.
const ALWAYS_KEPT = 5;
// A minor class keeps this many, for its inflections: "lit" needs the verbs of "light".
const KEPT_PER_CLASS = 18;
const LEAST_READING_SHARE = 0.06;

const mainTermOf = (lemma) => lemma.terms.reduce((main, term) => (term.weight > main.weight ? term : main));

function limitsOf(lemma, words) {
  if (lemma.text.includes(' ')) return PHRASE_LIMITS;
  const rank = Math.min(lemma.rank, ...lemma.terms.flatMap((term) => term.forms.flat().map(words.rankOf)));
  return LIST_LIMITS.find(({ upToRank }) => rank <= upToRank);
}

/** One list for all of a word's classes. A synonym in two classes (a walk, to walk) is in it once for each. */
function synonymListOf(lemma, synonyms, limit) {
  const mixed = lemma.terms.flatMap((term) =>
    synonyms[term.index]
      .filter(({ score, isSameSense }, position) => score > LEAST_SCORE || (isSameSense && position < ALWAYS_KEPT))
      .map((candidate, position) => ({
        term: candidate.term,
        score: candidate.score + wordClassPenaltyOf(term),
        isForInflections:
          position < Math.min(KEPT_PER_CLASS, limit / 2) && term.share > 0.05 && term.forms.flat().length > 0,
      })),
  );
  const kept = new Set();
  return mixed
    .sort((a, b) => b.score - a.score)
    .filter(({ term, isForInflections }) => (kept.size < limit ? kept.add(term.lemma) : isForInflections))
    .map(({ term }) => term);
}

/** The arrays that api/lexicon/term-table.js reads. */
export function packThesaurus(graph, synonyms) {
  const { words, lemmas, readingsOf } = graph;
  const associatesOf = createAssociates(graph);
  const lists = new Map();
  for (const lemma of lemmas.values()) {
    const limits = limitsOf(lemma, words);
    const synonymList = synonymListOf(lemma, synonyms, limits.synonyms);
    const listed = new Set(synonymList.map((term) => term.lemma));
    const associates = limits.associates ? associatesOf(lemma).filter((other) => !listed.has(other)) : [];
    lists.set(lemma, { synonymList, associateList: associates.slice(0, limits.associates).map(mainTermOf) });
  }

  const used = new Set([...lists.values()].flatMap(({ synonymList }) => synonymList.map((term) => term.lemma)));
  const all = [...lemmas.values()];
  const offered = all.filter((lemma) => lemma.id !== undefined).sort((a, b) => a.id - b.id);
  const spelledOut = all
    .filter((lemma) => lemma.id === undefined && (used.has(lemma) || lists.get(lemma).synonymList.length))
    .sort((a, b) => (a.text < b.text ? -1 : 1));
  const wordTerms = offered.flatMap((lemma) => lemma.terms);
  const spelledTerms = spelledOut.flatMap((lemma) => lemma.terms);
  const terms = [...wordTerms, ...spelledTerms];
  if (terms.length > 0xffff) throw new Error(`${terms.length} thesaurus terms do not fit in 16 bits`);
  const numberOf = new Map(terms.map((term, number) => [term, number]));

  const termLists = [];
  const termListStarts = [0];
  const termSynonymCounts = terms.map((term) => {
    const { synonymList = [], associateList = [] } = term === term.lemma.terms[0] ? lists.get(term.lemma) : {};
    termLists.push(...[...synonymList, ...associateList].map((other) => numberOf.get(other)));
    termListStarts.push(termLists.length);
    return synonymList.length;
  });

  const termForms = new Uint16Array(terms.length * MAX_INFLECTIONS);
  terms.forEach((term, number) =>
    term.forms.forEach((spellings, slot) => {
      const form = spellings.map(words.listedSpellingOf).find(words.isOffered);
      // "Goods" and "means" are seldom the plurals of "good" and "mean".
      const isOtherWord = term.part === NOUN && lemmas.get(form)?.weight > term.weight;
      if (form && !isOtherWord) termForms[slot * terms.length + number] = words.offeredIdOf(form) + 1;
    }),
  );

  const readings = [...readingsOf]
    .filter(([form]) => words.isOffered(form))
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
    termLists: Uint16Array.from(termLists),
    termListStarts: Uint32Array.from(termListStarts),
    termSynonymCounts: Uint8Array.from(termSynonymCounts),
    readingWords: Uint16Array.from(readings, ({ id }) => id),
    readingTerms: Uint16Array.from(readings, ({ term }) => numberOf.get(term)),
    readingCodes: Uint8Array.from(
      readings,
      ({ slot, share }) => Math.round(share * SHARE_STEPS) * MAX_INFLECTIONS + slot,
    ),
  };
}
