// Fits the thesaurus's two stages. The first learns from the project's own synonym groups how far WordNet and Moby can
// be trusted. Only the second sees the gold pairs, and its figures come from queries that it was not fitted on.
import groupBy from 'lodash/groupBy.js';
import round from 'lodash/round.js';
import zipObject from 'lodash/zipObject.js';
import { writeFileSync } from 'node:fs';
import { GRADE } from '../../api/lexicon/term-senses.js';
import { FIRST_SCREEN } from '../../api/words/result-types.js';
import { formatPercents, percentsShown, readPairs } from '../gold/pairs.js';
import { AGREEMENT } from '../lexicon/meaning/agreement.js';
import { chooseSynonyms } from '../lexicon/meaning/choose-synonyms.js';
import { buildGraph } from '../lexicon/meaning/graph.js';
import { createSynonymRanker } from '../lexicon/meaning/rank-synonyms.js';
import { createCandidateFinder, matesOf, weightColumnOf } from '../lexicon/meaning/score-candidates.js';
import { createTies } from '../lexicon/meaning/sense-ties.js';
import { AT, EVIDENCE } from '../lexicon/meaning/synonym-evidence.js';
import { SYNONYM_WEIGHTS_FILE } from '../lexicon/meaning/synonym-weights.js';
import { limitsOf } from '../lexicon/meaning/thesaurus-sections.js';
import { fitLogistic } from './logistic.js';

const FOLDS = 5;
const PULL = { source: 5, agreement: 1 };
const LOOSE_LABEL = 0.5;
// Nearly every candidate is outside the groups, so only every so many are read, each counting for those skipped.
const OUTSIDER_STEP = 4;
// A pair known to be wrong counts as this many that are merely unlisted.
const WRONG_WEIGHT = 15;
const LEAST_CLASS_SHARE = 0.2;

const zerosFor = (names) => names.map(() => 0);
const rounded = (weight) => round(weight, 2);

function fitSourceWeights(graph) {
  const { forEachCandidate } = createCandidateFinder(graph, createTies(graph));
  const examples = [[], [], []];
  let outsiders = 0;
  for (const term of graph.terms) {
    if (!term.groups.some(({ isCore, sense }) => isCore && sense === term.senses[0])) continue;
    const mates = matesOf(term);
    forEachCandidate(term, (index, row) => {
      const mate = mates.get(index);
      // A word that only a group puts forward says nothing about the other sources.
      if (row[AT.untied] && !row[AT.listedByQuery] && !row[AT.listsQuery]) return;
      if (!mate && outsiders++ % OUTSIDER_STEP !== 0) return;
      const label = mate ? (mate.isCore && mate.membership.isCore ? 1 : LOOSE_LABEL) : 0;
      examples[weightColumnOf(term.part)].push({ row: row.slice(), label, weight: mate ? 1 : OUTSIDER_STEP });
    });
  }
  const columns = examples.map((own) => fitLogistic(own, zerosFor(EVIDENCE), PULL.source));
  return zipObject(
    EVIDENCE,
    EVIDENCE.map((_, at) => columns.map((weights) => rounded(weights[at]))),
  );
}

/** For each query, its examples. Where `right` has the query, its unlisted candidates count as wrong. */
function agreementExamples({ lemmas }, { forEachAgreement }, right, wrong) {
  const [rightOf, wrongOf] = [right, wrong].map((pairs) => groupBy(pairs, 0));
  return [...new Set([...right, ...wrong].map(([query]) => query))].sort().map((query) => {
    const has = (pairsOf, { lemma }) =>
      Object.hasOwn(pairsOf, query) && pairsOf[query].some(([, word]) => word === lemma.text);
    const examples = [];
    for (const term of lemmas.get(query)?.terms ?? []) {
      const own = [];
      forEachAgreement(term, (candidate, row) => {
        const label = Number(has(rightOf, candidate.term));
        own.push({ row: row.slice(), label, weight: has(wrongOf, candidate.term) ? WRONG_WEIGHT : 1 });
      });
      const isJudged = term.share >= LEAST_CLASS_SHARE && own.some(({ label }) => label);
      examples.push(...own.filter(({ weight }) => isJudged || weight === WRONG_WEIGHT));
    }
    return { query, examples };
  });
}

function fitAgreementWeights(queries) {
  const examples = queries.flatMap(({ examples }) => examples);
  return zipObject(AGREEMENT, fitLogistic(examples, zerosFor(AGREEMENT), PULL.agreement).map(rounded));
}

/** What the app shows of a list for an uninflected query. */
function wordsShownOf(rows) {
  const textsOf = (some) => some.map(({ term }) => term.lemma.text);
  const sure = new Set(textsOf(rows.filter(({ grade }) => grade === GRADE.sure)));
  return sure.size < FIRST_SCREEN ? sure : new Set([...sure, ...textsOf(rows)]);
}

/** A weight a line, as Prettier would leave it. */
const toJson = (weights) =>
  `${JSON.stringify(weights, null, 2).replace(/\[[^\]]*\]/g, (list) => `[${JSON.parse(list).join(', ')}]`)}\n`;

/** `{ table, write }`: each set's cross-validated figures, and a call that saves the weights fitted on every pair. */
export function fitSynonyms(goldFolder, vocabulary) {
  const graph = buildGraph(vocabulary);
  const sourceWeights = fitSourceWeights(graph);
  const ranker = createSynonymRanker(graph, { sourceWeights, agreementWeights: {} });
  const sets = ['synonyms', 'not-synonyms'];
  const pairs = sets.map((set) => readPairs(goldFolder, set));
  const queries = agreementExamples(graph, ranker, ...pairs);

  const lists = new Map();
  for (let fold = 0; fold < FOLDS; fold++) {
    const isHeldOut = (_, at) => at % FOLDS === fold;
    const rankedFor = ranker.withWeights(fitAgreementWeights(queries.filter((_, at) => !isHeldOut(_, at))));
    for (const { query } of queries.filter(isHeldOut)) {
      const lemma = graph.lemmas.get(graph.words.listedSpellingOf(query));
      const { rows } = lemma ? chooseSynonyms(lemma, rankedFor, limitsOf(lemma).synonyms) : { rows: [] };
      lists.set(query, [Array.from(wordsShownOf(rows), (word) => ({ word }))]);
    }
  }
  const figuresOf = (own) => ({
    pairs: own.length,
    shown: formatPercents(percentsShown(own, (query) => lists.get(query))),
  });
  const weights = { sourceWeights, agreementWeights: fitAgreementWeights(queries) };
  return {
    table: zipObject(sets, pairs.map(figuresOf)),
    write: () => writeFileSync(SYNONYM_WEIGHTS_FILE, toJson(weights)),
  };
}
