import maxBy from 'lodash/maxBy.js';
import sumBy from 'lodash/sumBy.js';
import { PARTS_OF_SPEECH } from '../../../api/lexicon/parts-of-speech.js';
import { isSlur } from '../../../api/text/offensive.js';
import { readDataLines } from './data-lines.js';
import { nearWordsOf } from './near-words.js';

const LEAST_MATCH = 1;
const LOOSE_MATCH = 0.5;
// How far a sense's count in the corpus settles a close match.
const COUNT_EXPONENT = 0.15;

/** The sense of a member that its group stands for, if WordNet has it. */
function matchingSense(term, { core, loose }) {
  function matchOf({ synset, weight }) {
    const near = nearWordsOf(synset);
    const nearnessOf = (other) => (other === term ? 0 : (near.get(other.lemma.text) ?? 0));
    return (sumBy(core, nearnessOf) + LOOSE_MATCH * sumBy(loose, nearnessOf)) * weight ** COUNT_EXPONENT;
  }
  const senses = term.senses.filter(({ synset }) => !synset.isOffensive);
  const best = maxBy(senses, matchOf);
  return senses.length === 1 || (best && matchOf(best) >= LEAST_MATCH) ? best : undefined;
}

/**
 * Reads the model-written groups, a file per word class. A line is `core, words > looser, words`: the core words can
 * stand for each other, usual ones first, and the looser ones can stand for them but mostly mean something else.
 *
 * Returns the groups, `{ core, loose, synset }`, and adds `{ group, isCore, sense }` to each member's `groups`.
 */
export function joinGroups(words, termFor) {
  const canBeShown = (text) => !isSlur(text) && (words.isOffered(text) || text.split(/[ -]/).every(words.isOffered));
  return PARTS_OF_SPEECH.flatMap((name, part) =>
    readDataLines(`groups/${name}s.txt`).map((line) => {
      const [core, loose = []] = line
        .split(' > ')
        .map((half) => [...new Set(half.split(', ').map(words.listedSpellingOf))].filter(canBeShown))
        .map((texts) => texts.map((text) => termFor(text, part)));
      const group = { core, loose };
      const senses = [...core, ...loose].map((term, at) => {
        const sense = matchingSense(term, group);
        term.groups.push({ group, isCore: at < core.length, sense });
        return sense;
      });
      group.synset = senses.find(Boolean)?.synset;
      return group;
    }),
  );
}
