import sumBy from 'lodash/sumBy.js';
import { createFieldOverlap } from './field-overlap.js';
import { isThing, kindOf, kindsOf } from './kinds.js';
import { createMobyOverlap } from './moby-overlap.js';
import { TIE, TIES, createTermFinder } from './sense-ties.js';

/** What WordNet, Moby and the word ranking say of a candidate, in the order of a row of evidence. */
export const EVIDENCE = [
  ...TIES,
  'definedByQuery',
  'listedByQuery',
  'listsQuery',
  'sharesSense',
  'listedBothWays',
  'mobyOverlap',
  'thingOverlap',
  'fieldOverlap',
  'untied',
  'untiedThing',
  'rivalOfKind',
  'rarity',
  'raritySquared',
  'wordClass',
  'phraseWords',
  'breadth',
  'queryBreadth',
  'base',
];
export const AT = Object.fromEntries(EVIDENCE.map((name, at) => [name, at]));
const WIDTH = EVIDENCE.length;

// How strongly a word's commonest sense outweighs its others: 0 not at all, 1 in proportion to their use.
const SENSE_FOCUS = 0.7;
// A word that more definitions than this use is vague.
const FEW_MENTIONS = 30;
// Writers reach for everyday words, but not for the very commonest, which are too vague.
const USUAL_RANK = 4000;
const PHRASE_RANKS = { commonest: 5000, unattested: 40000 };
const USUAL_NEIGHBOURS = 150;
// A word met only by one of these is on the topic, but no candidate.
const WEAK_TIES = [TIE.siblingThing, TIE.inThingDefinition, TIE.sibling, TIE.inDefinition];

export const phraseWordsOf = (lemma) => (lemma.id === undefined ? lemma.text.split(/[ -]/).length : 0);

export function rarityOf({ lemma, weight }) {
  const phraseRank = Math.max(PHRASE_RANKS.commonest, PHRASE_RANKS.unattested / (1 + weight));
  return Math.log(((lemma.id === undefined ? phraseRank : lemma.rank) + 100) / USUAL_RANK);
}

/** How much one of a term's senses counts, from 1 for its commonest down. */
export const focusOn = (sense) => (sense.share / sense.term.senses[0].share) ** SENSE_FOCUS;

/**
 * `forEachCandidate(term, visit)` calls `visit(index, row)` for each term that a source ties to this one, with a row
 * of EVIDENCE that is valid during the call. A tie through a sense counts by how common that is for both words.
 */
export function createEvidence(graph, tiesOf, canBeShown) {
  const { terms, sensesIn, synsetsMentioning } = graph;
  const termOf = createTermFinder(graph);
  const mobyOverlapWith = createMobyOverlap(graph);
  const fieldOverlapWith = createFieldOverlap(graph);
  const columnOf = (valueOf) => Float32Array.from(terms, valueOf);
  const rarities = columnOf(rarityOf);
  const classShares = columnOf(({ share, ownShare }) => Math.log(share * Math.sqrt(ownShare)));
  const phraseWords = columnOf(({ lemma }) => phraseWordsOf(lemma));
  const breadths = columnOf(({ lemma }) => Math.log1p(lemma.neighbours.length / USUAL_NEIGHBOURS));
  const thingShares = columnOf(({ senses }) => sumBy(senses, ({ synset, share }) => (isThing(synset) ? share : 0)));
  const kinds = Uint8Array.from(terms, kindOf);
  const isWeak = TIES.map((_, tie) => WEAK_TIES.includes(tie));

  const SUMMED = AT.sharesSense;
  const sums = new Float32Array(terms.length * SUMMED);
  const [CREDITED, CANDIDATE] = [1, 2];
  const states = new Uint8Array(terms.length);
  // Sums lie in the order in which their words were met, which keeps them in the processor's cache.
  const starts = new Int32Array(terms.length);
  const row = new Float32Array(WIDTH);
  let credited = [];

  function credit(index, at, amount, isCandidate) {
    if (index < 0 || !canBeShown[index]) return;
    if (states[index] === 0) starts[index] = (credited.push(index) - 1) * SUMMED;
    states[index] |= isCandidate ? CANDIDATE : CREDITED;
    sums[starts[index] + at] += amount;
  }

  function gather({ lemma, part, senses, groups }) {
    for (const sense of senses) {
      if (sense.synset.isOffensive) continue;
      const amount = focusOn(sense) * Math.sqrt(senses[0].share);
      const ties = tiesOf(sense.synset);
      for (let at = 0; at < ties.length; at += 3)
        credit(ties[at], ties[at + 1], amount * ties[at + 2], !isWeak[ties[at + 1]]);
    }
    const mentions = (synsetsMentioning.get(lemma) ?? []).filter((synset) => synset.part === part);
    for (const synset of mentions) {
      if (synset.isOffensive) continue;
      const amount = 1 / Math.sqrt(synset.glossLemmas.length * (1 + mentions.length / FEW_MENTIONS));
      for (const { term, share } of sensesIn.get(synset))
        credit(term.index, AT.definedByQuery, amount * Math.sqrt(share), synset.glossLemmas.length <= 2);
    }
    for (const index of lemma.listed) credit(termOf(part, index), AT.listedByQuery, 1, true);
    for (const index of lemma.listers) credit(termOf(part, index), AT.listsQuery, 1, lemma.listed.length === 0);
    for (const { group } of groups)
      for (const { index } of [...group.core, ...group.loose]) credit(index, AT.listsQuery, 0, true);
  }

  return function forEachCandidate(term, visit) {
    gather(term);
    const candidates = credited.filter((index) => states[index] & CANDIDATE && index !== term.index);
    const mobyOverlapOf = mobyOverlapWith(term, candidates);
    const fieldOverlapOf = fieldOverlapWith(term);
    const ownKinds = kindsOf(term);
    row[AT.queryBreadth] = breadths[term.index];
    row[AT.base] = 1;
    for (const index of candidates) {
      let tied = 0;
      for (let at = 0; at < SUMMED; at++) {
        const sum = sums[starts[index] + at];
        row[at] = sum && Math.sqrt(sum);
        if (at <= AT.definedByQuery && at !== TIE.siblingThing) tied += sum;
      }
      const isSameSense = row[TIE.sameSense] > 0;
      row[AT.sharesSense] = isSameSense ? 1 : 0;
      row[AT.listedBothWays] = row[AT.listedByQuery] * row[AT.listsQuery];
      row[AT.mobyOverlap] = mobyOverlapOf(index);
      row[AT.thingOverlap] = row[AT.mobyOverlap] * thingShares[index];
      row[AT.fieldOverlap] = Math.log(fieldOverlapOf(index));
      row[AT.untied] = tied === 0 ? 1 : 0;
      row[AT.untiedThing] = tied === 0 ? Math.max(thingShares[index], thingShares[term.index]) : 0;
      row[AT.rivalOfKind] = !isSameSense && ownKinds.includes(kinds[index]) ? 1 : 0;
      row[AT.rarity] = rarities[index];
      row[AT.raritySquared] = rarities[index] ** 2;
      row[AT.wordClass] = classShares[index];
      row[AT.phraseWords] = phraseWords[index];
      row[AT.breadth] = breadths[index];
      visit(index, row);
    }
    for (const index of credited) states[index] = 0;
    sums.fill(0, 0, credited.length * SUMMED);
    credited = [];
  };
}
