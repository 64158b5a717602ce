import { senseKeyOf } from '../../../api/lexicon/term-senses.js';
import { soundOfMeaning } from '../../../api/words/heteronyms.js';
import { formTakesSense, PASTS_BY_SENSE } from '../../../api/words/sense-forms.js';
import { depthWeight } from './agreement.js';
import { TIES } from './sense-ties.js';

const TIE_STRENGTHS = TIES.map((name) => ({ sameSense: 3, sibling: 0.6, siblingThing: 0.3 })[name] ?? 1.5);
const GROUP_STRENGTH = 6;
const HEARSAY_STRENGTH = 2;
// How far a sense's use settles which of two senses a word belongs to.
const USE_EXPONENT = 0.3;
// The share of a term's uses that is assumed for a group's sense that WordNet lacks.
const UNMATCHED_SHARE = { core: 0.1, loose: 0.02 };
// A word that heads a group is the usual one for that sense, so the sense has at least this share.
const HEAD_SHARE = 0.25;
// Senses whose synonyms are this alike, by cosine, are one sense to a writer.
const LEAST_LIKENESS = 0.5;

function cosine(a, b) {
  let [both, onlyA, onlyB] = [0, 0, 0];
  for (let at = 0; at < a.length; at++) {
    both += a[at] * b[at];
    onlyA += a[at] ** 2;
    onlyB += b[at] ** 2;
  }
  return both / Math.sqrt(onlyA * onlyB);
}

/** A term's senses as `{ synset, share, groups }`, commonest first. A group that matches none brings its own. */
function meaningsOf(term) {
  const meanings = term.senses
    .filter(({ synset }) => !synset.isOffensive)
    .map(({ synset, share }) => ({ synset, share, groups: [] }));
  for (const membership of term.groups) {
    const synset = membership.sense?.synset ?? membership.group.synset;
    let meaning = meanings.find((other) => other.synset === synset);
    if (!meaning) {
      const share = term.senses.length > 0 ? UNMATCHED_SHARE[membership.isCore ? 'core' : 'loose'] : 1;
      meanings.push((meaning = { synset, share, groups: [] }));
    }
    meaning.groups.push(membership);
    if (membership.isHead) meaning.share = Math.max(meaning.share, HEAD_SHARE);
  }
  return meanings.length > 0 ? meanings.sort((a, b) => b.share - a.share) : [{ share: 1, groups: [] }];
}

/** Senses that are said or inflected differently, or that each have a group of their own, are never merged. */
function canMerge({ lemma: { text }, part }, ...meanings) {
  const [first, second] = meanings.map(({ synset, groups }) => ({
    sound: soundOfMeaning(text, { lemma: text, part, sense: synset?.id }),
    pasts: PASTS_BY_SENSE.filter((form) => formTakesSense(form, text, synset?.id)).join(),
    hasGroup: groups.some(({ isCore }) => isCore),
    isSexual: Boolean(synset?.isSexual),
  }));
  const isSaidAlike = first.sound === second.sound && first.pasts === second.pasts;
  return isSaidAlike && first.isSexual === second.isSexual && !(first.hasGroup && second.hasGroup);
}

/**
 * `assignSenses(term, candidates)` sets each candidate's `sense` to `{ key, synset, share, groups }`, and its `clarity`
 * (0..1): how far it belongs to that sense alone. A word with no tie of its own follows the tied words that list it.
 */
export function createSenseAssigner({ terms }, tiesOf, leaders) {
  const positions = new Int16Array(terms.length).fill(-1);

  function directAffinities({ synset, groups }, candidates) {
    const affinities = new Float32Array(candidates.length);
    const ties = synset ? tiesOf(synset) : [];
    for (let at = 0; at < ties.length; at += 3) {
      const position = positions[ties[at]];
      if (position >= 0) affinities[position] += TIE_STRENGTHS[ties[at + 1]] * ties[at + 2];
    }
    for (const { group, isCore } of groups) {
      for (const { index } of isCore ? [...group.core, ...group.loose] : group.core)
        if (positions[index] >= 0) affinities[positions[index]] += isCore ? GROUP_STRENGTH : GROUP_STRENGTH / 2;
    }
    return affinities;
  }

  function addHearsay(meanings, candidates) {
    const direct = meanings.map(({ affinities }) => affinities.slice());
    const totals = candidates.map((_, at) => direct.reduce((sum, affinities) => sum + affinities[at], 1));
    meanings.forEach(({ affinities }, number) => {
      const votes = candidates.map((_, at) => direct[number][at] / totals[at]);
      const scale = HEARSAY_STRENGTH / Math.sqrt(votes.reduce((sum, vote) => sum + vote, 1));
      votes.forEach((vote, witness) => {
        if (vote === 0) return;
        const listed = leaders[candidates[witness].index];
        for (let depth = 0; depth < listed.length; depth++) {
          const position = positions[listed[depth]];
          if (position >= 0) affinities[position] += scale * vote * Math.sqrt(depthWeight(depth));
        }
      });
    });
  }

  function merged(term, meanings) {
    const heads = [];
    for (const meaning of meanings) {
      const head = heads.find(
        (other) => cosine(other.affinities, meaning.affinities) > LEAST_LIKENESS && canMerge(term, other, meaning),
      );
      if (!head) {
        heads.push(meaning);
        continue;
      }
      head.share += meaning.share;
      head.groups.push(...meaning.groups);
      meaning.affinities.forEach((affinity, at) => (head.affinities[at] = Math.max(head.affinities[at], affinity)));
    }
    return heads;
  }

  return function assignSenses(term, candidates) {
    let meanings = meaningsOf(term);
    if (meanings.length > 1) {
      candidates.forEach(({ index }, position) => (positions[index] = position));
      for (const meaning of meanings) meaning.affinities = directAffinities(meaning, candidates);
      addHearsay(meanings, candidates);
      meanings = merged(term, meanings);
      for (const { index } of candidates) positions[index] = -1;
    }
    const senses = meanings.map(({ synset, share, groups }) => {
      return { key: synset?.key ?? senseKeyOf(term.part, 0), synset, share, groups };
    });
    candidates.forEach((candidate, at) => {
      const claims = meanings.map(({ affinities, share }) => ((affinities?.[at] ?? 1) + 0.01) * share ** USE_EXPONENT);
      const most = Math.max(...claims);
      candidate.sense = senses[claims.indexOf(most)];
      candidate.clarity = most / claims.reduce((sum, claim) => sum + claim);
    });
  };
}
