import { antonymsOf } from './exclusions.js';
import { focusOn, rarityOf } from './synonym-evidence.js';
import { createTally } from './tally.js';

/** What the second stage weighs, in the order of a row. */
export const AGREEMENT = [
  'sourceScore',
  'agreement',
  'mutual',
  'groupCore',
  'groupLoose',
  'groupReversed',
  'groupFocus',
  'groupPlace',
  'groupAgreement',
  'outsideGroups',
  'broader',
  'nearOpposite',
  'rarity',
  'wordClass',
  'base',
];

const WITNESSES = 16;
const WITNESS_DEPTH = 30;
const UNTIED_VOTE = 0.3;
const UNMATCHED_FOCUS = 0.3;

export const depthWeight = (position) => 1 / (position + 4);

/** The indexes of the candidates that a term vouches for when it is called as a witness. */
export const leadersOf = (list) => list.slice(0, WITNESS_DEPTH).map(({ index }) => index);

/** `forEachAgreement(term, visit)` calls `visit(candidate, row)` for each of the term's candidates in `lists`. */
export function createAgreement({ lemmas, terms }, lists, leaders) {
  const rarities = Float32Array.from(terms, rarityOf);
  const tallies = Array.from({ length: 3 }, () => createTally(terms.length));
  const [votes, groupVotes, oppositeVotes] = tallies;
  const row = new Float32Array(AGREEMENT.length);

  function vote(tally, witness, weight) {
    const listed = leaders[witness];
    for (let depth = 0; depth < listed.length; depth++) tally.add(listed[depth], weight * depthWeight(depth));
  }

  return function forEachAgreement(term, visit) {
    const list = lists[term.index];
    // A candidate that the best candidates also list belongs to the word's main senses.
    list.slice(0, WITNESSES).forEach(({ index, isTied, mate }, position) => {
      vote(votes, index, depthWeight(position) * (isTied || mate ? 1 : UNTIED_VOTE));
      if (!mate) return;
      for (const { group, isCore } of terms[index].groups) {
        if (!isCore || group === mate.membership.group) continue;
        for (const other of [...group.core, ...group.loose]) groupVotes.add(other.index, depthWeight(position));
      }
    });
    // What is nearer to the opposite is no synonym: scream is closer to shout than to whisper.
    for (const text of new Set(term.lemma.terms.flatMap(antonymsOf))) {
      const opposite = lemmas.get(text)?.terms.find(({ part }) => part === term.part);
      if (opposite) vote(oppositeVotes, opposite.index, 1);
    }
    const hasGroup = term.groups.some(({ isCore }) => isCore);
    list.forEach((candidate, position) => {
      const { index, mate, isSameSense, term: other } = candidate;
      if (!isSameSense && !mate && oppositeVotes.sums[index] > depthWeight(position)) return;
      const back = leaders[index].indexOf(term.index);
      const isInCore = Boolean(mate?.membership.isCore);
      const sense = mate?.membership.sense;
      const focus = sense ? focusOn(sense) : term.senses.length > 0 ? UNMATCHED_FOCUS : 1;
      let at = 0;
      row[at++] = candidate.sourceScore;
      row[at++] = Math.sqrt(votes.sums[index]);
      row[at++] = back < 0 ? 0 : Math.sqrt(depthWeight(back));
      row[at++] = isInCore && mate.isCore ? 1 : 0;
      row[at++] = isInCore && !mate.isCore ? 1 : 0;
      row[at++] = mate && !isInCore ? 1 : 0;
      row[at++] = mate ? focus : 0;
      row[at++] = mate ? Math.log1p(mate.place) : 0;
      row[at++] = Math.sqrt(groupVotes.sums[index]);
      row[at++] = hasGroup && !mate ? 1 : 0;
      row[at++] = candidate.broader;
      row[at++] = isSameSense || mate ? 0 : Math.sqrt(oppositeVotes.sums[index]);
      row[at++] = rarities[index];
      row[at++] = Math.log(other.share);
      row[at++] = 1;
      visit(candidate, row);
    });
    for (const tally of tallies) tally.clear();
  };
}
