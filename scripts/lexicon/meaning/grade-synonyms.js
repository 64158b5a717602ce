import filter from 'lodash/filter.js';
import { GRADE } from '../../../api/lexicon/term-senses.js';
import { isThing, kindOf } from './kinds.js';
import { LEAST_SHOWN_SCORE } from './rank-synonyms.js';

// The least score, in log-odds, for a sure row.
const LEAST_SCORES = {
  // Of the very same sense, or in a group that has the query among its looser words.
  vouched: -3.7,
  // Tied by WordNet, or only listed by Moby.
  tied: -3.6,
  untied: -3.1,
};
// A group has named a sense's best words already, so others need this much more.
const BESIDE_GROUP = 0.1;
// The same for a thing, whose other names must also be of the very same sense.
const THING_SCORE = -3;
// However rare the word, the best few words of its main sense are worth showing.
const ALWAYS_KEPT = 4;
const FEWEST_ROWS = 3;
const SHARES = { mainSense: 0.25, usedSense: 0.06, mainClass: 0.2, usedClass: 0.05 };

const hasGroup = ({ groups }) => groups.some(({ isCore }) => isCore);

const isThingSense = ({ synset }) => Boolean(synset) && isThing(synset);

/** A thing's neighbours are other things: summer is no spring, and a vampire no devil. */
function namesSameThing(term, { term: other, score, sense, mate, isSameSense, broader }) {
  if (mate) return true;
  if (hasGroup(sense)) return isSameSense && score > THING_SCORE;
  const isRival = kindOf(term) > 0 && kindOf(term) === kindOf(other);
  return (isSameSense || broader > 0) && (!isRival || sense.share >= SHARES.mainSense);
}

function isSure(term, candidate, position) {
  const { score, sense, mate, isSameSense, isTied } = candidate;
  if (mate?.membership.isCore) return true;
  if (sense.share < SHARES.usedSense && sense.groups.length === 0) return false;
  if (isSameSense && position < ALWAYS_KEPT && sense.share >= SHARES.mainSense && !hasGroup(term)) return true;
  if (isThingSense(sense) && !namesSameThing(term, candidate)) return false;
  const least = LEAST_SCORES[mate || isSameSense ? 'vouched' : isTied ? 'tied' : 'untied'];
  return score > least + (hasGroup(sense) ? BESIDE_GROUP : 0);
}

const isFair = ({ score, sense, mate, isTied }) =>
  score > LEAST_SHOWN_SCORE && (mate || isTied || !isThingSense(sense));

/** A share that is only guessed (to peach) does not make a class a main one. */
function isMainClass({ lemma, share, senses }) {
  const isCounted = senses.some(({ count }) => count > 0);
  return lemma.terms.every((other) => other.share <= share) || (isCounted && share >= SHARES.mainClass);
}

/** For each of a term's ranked candidates, one of GRADE, or undefined if it is not to be shown. */
export function gradeSynonyms(term, ranked) {
  if (term.share < SHARES.usedClass && !hasGroup(term)) return [];
  const sure = new Set(ranked.filter((candidate, position) => isSure(term, candidate, position)));
  // A word with hardly any synonyms takes the other names for its main sense, and then its kind: milk is a drink.
  const ofMainSense = ranked.filter(({ sense }) => sense.share >= SHARES.mainSense);
  for (const candidate of [...filter(ofMainSense, 'isSameSense'), ...filter(ofMainSense, 'namesKind')])
    if (sure.size < FEWEST_ROWS) sure.add(candidate);

  return ranked.map((candidate) => {
    if (!sure.has(candidate)) return isFair(candidate) ? GRADE.fair : undefined;
    return isMainClass(term) || hasGroup(candidate.sense) ? GRADE.sure : GRADE.sureIfInflected;
  });
}
