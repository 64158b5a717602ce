import maxBy from 'lodash/maxBy.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { isSlur } from '../../../api/text/offensive.js';
import { readDataLines } from './data-lines.js';
import { nearWordsOf } from './near-words.js';

const LEAST_MATCH = 1;
const LOOSE_MATCH = 0.5;
// How far a sense's count in the corpus settles a close match.
const COUNT_EXPONENT = 0.15;
// Two groups are two senses, so a sense that one has taken counts for this much with the next.
const TAKEN_SENSE = 0.3;

function matchOf(term, { core, loose }, { synset, weight }) {
  const near = nearWordsOf(synset);
  const nearnessOf = (other) => (other === term ? 0 : (near.get(other.lemma.text) ?? 0));
  const looseMatch = core.length > 1 ? LOOSE_MATCH : 1;
  return (sumBy(core, nearnessOf) + looseMatch * sumBy(loose, nearnessOf)) * weight ** COUNT_EXPONENT;
}

/** Gives each of a term's memberships the `sense` that its group stands for, if WordNet has it. */
function matchSenses(term) {
  const senses = term.senses.filter(({ synset }) => !synset.isOffensive);
  const taken = new Set();
  for (const membership of sortBy(term.groups, ({ isCore, isHead }) => -(isCore + isHead))) {
    const { group, isCore } = membership;
    const matches = senses
      .map((sense) => ({ sense, match: matchOf(term, group, sense) }))
      .filter(({ match }) => match >= LEAST_MATCH || (senses.length === 1 && !taken.has(senses[0])));
    const best = maxBy(matches, ({ sense, match }) => match * (isCore && taken.has(sense) ? TAKEN_SENSE : 1));
    membership.sense = best?.sense;
    if (isCore) taken.add(best?.sense);
  }
}

/**
 * Reads the model-written groups, a file per word class. A line is `core, words > looser, words`: the core words can
 * stand for each other, usual ones first, and the looser ones can stand for them but mostly mean something else.
 * A lone core word is not offered for its looser words.
 *
 * Adds `{ group, isCore, isHead, sense }` to each member's `groups`, where a group is `{ core, loose, synset }`.
 */
export function joinGroups(words, termFor) {
  const canBeShown = (text) => !isSlur(text) && (words.isOffered(text) || text.split(/[ -]/).every(words.isOffered));
  const groups = PARTS_OF_SPEECH.flatMap((name, part) =>
    readDataLines(`groups/${name}s.txt`).map((line) => {
      const [core, loose = []] = line
        .split(' > ')
        .map((half) => [...new Set(half.split(', ').map(words.listedSpellingOf))].filter(canBeShown))
        .map((texts) => texts.map((text) => termFor(text, part)));
      return { core, loose };
    }),
  );
  const membersOf = ({ core, loose }) => (core.length > 1 ? [...core, ...loose] : core);
  const memberships = groups.flatMap((group) =>
    membersOf(group).map((term, at) => {
      const membership = { group, isCore: at < group.core.length, isHead: at === 0, sense: undefined };
      term.groups.push(membership);
      return membership;
    }),
  );
  new Set(groups.flatMap(membersOf)).forEach(matchSenses);
  for (const { group, sense } of memberships) group.synset ??= sense?.synset;
  for (const group of groups) group.synset ??= group.loose[0]?.senses[0]?.synset;
}
