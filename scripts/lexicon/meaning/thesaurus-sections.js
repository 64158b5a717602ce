import { SHARE_STEPS } from '../../../api/lexicon/term-table.js';
import { MAX_INFLECTIONS, NOUN } from '../../../api/lexicon/parts-of-speech.js';
import { createAssociates } from './associates.js';
import { packTermLists } from './pack-term-lists.js';
import { isIdentity } from './sensitive-terms.js';
import { WEIGHTS } from './synonym-weights.js';

/** List lengths by how common the word is: the file is read at every launch, and common words are what people search. */
const LIST_LIMITS = [
  { upToRank: 4000, synonyms: 100, associates: 20 },
  { upToRank: 10000, synonyms: 44, associates: 8 },
  { upToRank: 20000, synonyms: 18, associates: 2 },
  { upToRank: Infinity, synonyms: 6, associates: 0 },
];
const PHRASE_LIMITS = { synonyms: 12, associates: 0 };
const GOOD_SCORE = 0.5;
// Weaker candidates may follow a screenful of good ones, but never pad a short list.
const FAIR_SCORE = -0.7;
const SCREENFUL = 18;
// However rare the word, its few best candidates are worth showing.
const ALWAYS_KEPT = 5;
// A minor class keeps this many, for its inflections: "lit" needs the verbs of "light".
const KEPT_PER_CLASS = 18;
const LEAST_CLASS_SHARE = 0.07;
const LEAST_READING_SHARE = 0.06;
// The reader finds a plain inflection rarer than this by a slower search, which keeps the file small.
const RAREST_INDEXED_FORM = 10000;

const NO_LISTS = { synonymList: [], associateList: [] };

const mainTermOf = (lemma) => lemma.terms.reduce((main, term) => (term.weight > main.weight ? term : main));

const limitsOf = ({ text, familyRank }) =>
  text.includes(' ') ? PHRASE_LIMITS : LIST_LIMITS.find(({ upToRank }) => familyRank <= upToRank);

/** One list for all of a word's classes. A synonym in two classes (a walk, to walk) is in it once for each. */
function synonymListOf(lemma, synonyms, limit) {
  const mixed = lemma.terms.flatMap((term) => {
    const penalty = WEIGHTS.wordClass * Math.log(term.share);
    const isUsed = term.share >= LEAST_CLASS_SHARE;
    const inflects = term.forms.some((spellings) => spellings.length);
    return synonyms[term.index].slice(0, limit).map(({ term: other, score, isSameSense }, position) => ({
      term: other,
      score: score + penalty,
      isGood: isUsed && (score > GOOD_SCORE || (isSameSense && position < ALWAYS_KEPT)),
      isForInflections: inflects && position < Math.min(KEPT_PER_CLASS, limit / 2),
    }));
  });
  mixed.sort((a, b) => b.score - a.score);
  const good = mixed.filter(({ isGood }) => isGood);
  const isFair = ({ isGood, score }, position) => isGood || (score > FAIR_SCORE && position >= SCREENFUL);
  const kept = new Set();
  return (good.length < SCREENFUL ? good : mixed.filter(isFair))
    .filter(({ term, isGood, isForInflections }) =>
      kept.size < limit ? kept.add(term.lemma) : isGood && isForInflections,
    )
    .map(({ term }) => term);
}

/** The arrays that api/lexicon/term-table.js reads. */
export function packThesaurus(graph, synonyms) {
  const { words, ownEntries, lemmas, readingsOf } = graph;
  const associatesOf = createAssociates(graph);
  const lists = new Map();
  for (const lemma of lemmas.values()) {
    const limits = limitsOf(lemma);
    const synonymList = synonymListOf(lemma, synonyms, limits.synonyms);
    const listed = new Set(synonymList.map((term) => term.lemma));
    const associates = limits.associates ? associatesOf(lemma).filter((other) => !listed.has(other)) : [];
    lists.set(lemma, { synonymList, associateList: associates.slice(0, limits.associates).map(mainTermOf) });
  }

  const used = new Set([...lists.values()].flatMap(({ synonymList }) => synonymList.map((term) => term.lemma)));
  const all = [...lemmas.values()];
  const offered = all.filter((lemma) => lemma.id !== undefined).sort((a, b) => a.id - b.id);
  const spelledOut = all
    .filter(
      (lemma) =>
        lemma.id === undefined && (used.has(lemma) || (lemma.listed.length && lists.get(lemma).synonymList.length)),
    )
    .sort((a, b) => (a.text < b.text ? -1 : 1));
  const wordTerms = offered.flatMap((lemma) => lemma.terms);
  const spelledTerms = spelledOut.flatMap((lemma) => lemma.terms);
  const terms = [...wordTerms, ...spelledTerms];
  const numberOf = new Map(terms.map((term, number) => [term, number]));

  const ownLists = terms.map((term) => (term === term.lemma.terms[0] ? lists.get(term.lemma) : NO_LISTS));
  const termLists = ownLists.map(({ synonymList, associateList }) =>
    [...synonymList, ...associateList].map((other) => numberOf.get(other)),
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
    termSynonymCounts: Uint8Array.from(ownLists, ({ synonymList }) => synonymList.length),
    readingWords: Uint16Array.from(readings, ({ id }) => id),
    readingTerms: Uint16Array.from(readings, ({ term }) => numberOf.get(term)),
    readingCodes: Uint8Array.from(
      readings,
      ({ slot, share }) => Math.round(share * SHARE_STEPS) * MAX_INFLECTIONS + slot,
    ),
  };
}
