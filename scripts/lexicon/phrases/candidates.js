// The runs of words in the language model that have the shape of a whole phrase, with what is known of each.
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { MOST_WORDS } from '../../../api/words/phrases/phrase-table.js';
import { SENTENCE_END } from '../speech/word-use.js';
import { createCutShortTest } from './cut-short.js';
import { IDIOM_PATTERN, canBeIdiom, patternsFor } from './patterns.js';
import { measureHabits, withHabits } from './word-habits.js';
import { tagWords } from './word-tags.js';

const LEAST_PATTERN_CHANCE = 0.3;
// Shares of a word's uses beside a name: `mostly` makes it one (smith), and `often` lets it be part of one (bill).
const NAME_SHARES = { mostly: 0.3, often: 0.045 };

/** The chances of runs of any length, each word being judged by the two before it. */
function createMeasures({ logChance }) {
  const logChanceOf = (run) => sumBy(range(run.length), (at) => logChance(...run.slice(Math.max(0, at - 2), at + 1)));
  const jointOf = (run, cut) => logChanceOf(run) - logChanceOf(run.slice(0, cut)) - logChanceOf(run.slice(cut));
  const cohesionOf = (run) => Math.min(...range(1, run.length).map((cut) => jointOf(run, cut)));
  return { logChanceOf, cohesionOf };
}

/**
 * `{ text, pattern, perMillion, cohesion, endShare }` for each run that fits a pattern, and for each of the `idioms`
 * that the model has heard. `cohesion` is the logarithm of how much more often the words come together than by chance,
 * across their weakest joint.
 */
export function findCandidates(model, wordNet, { isWord, canBeName, isOnlyName, idioms }) {
  const { words } = model;
  const idOf = new Map(words.map((word, id) => [word, id]));
  const measures = createMeasures(model);
  const habits = measureHabits(model, isOnlyName);
  const nameShareOf = (id) => (canBeName(words[id]) ? habits[id].beforeName + habits[id].afterName : 0);
  const tagsByWord = tagWords(wordNet, isWord);
  const tags = words.map((word, id) =>
    tagsByWord.has(word) && nameShareOf(id) < NAME_SHARES.mostly
      ? withHabits(word, tagsByWord.get(word), habits[id])
      : undefined,
  );
  const isOpen = (id) => !tagsByWord.get(words[id])?.isClosed && /^[a-z]{3,}$/.test(words[id]);
  const isCutShort = createCutShortTest(model, measures.logChanceOf, isOpen);

  function isNamed(run, text) {
    const senses = wordNet.sensesOf.get(text);
    if (senses) return senses.every(({ isName }) => isName);
    const followsDeterminer = (at) => at > 0 && (tags[run[at - 1]].article || tags[run[at - 1]].owner);
    const isVerbAt = (at) => at === 0 && tags[run[0]].takesObject && tags[run[1]].isClosed;
    return run.some(
      (id, at) => isOpen(id) && nameShareOf(id) > NAME_SHARES.often && !followsDeterminer(at) && !isVerbAt(at),
    );
  }

  /** Whether two words are more often written as one: room mate, worm hole. */
  function isSplitWord(run, text) {
    const joined = idOf.get(text.replace(' ', ''));
    return joined !== undefined && run.every(isOpen) && model.logChance(joined) > measures.logChanceOf(run);
  }

  const candidates = new Map();
  function add(run, pattern) {
    const text = run.map((id) => words[id]).join(' ');
    if (candidates.has(text) || isNamed(run, text) || isCutShort(run) || isSplitWord(run, text)) return;
    candidates.set(text, {
      text,
      pattern,
      perMillion: 1e6 * Math.exp(measures.logChanceOf(run)),
      cohesion: measures.cohesionOf(run),
      endShare: Math.exp(model.logChance(...run.slice(-2), idOf.get(SENTENCE_END))),
    });
  }

  model.forEachRun((run) => {
    if (!run.every((id) => tags[id])) return;
    const fitting = patternsFor(run.map((id) => tags[id])).filter(({ chance }) => chance >= LEAST_PATTERN_CHANCE);
    const likeliest = minBy(fitting, ({ leastCohesion, chance }) => leastCohesion - Math.log(chance));
    if (likeliest) add(run, likeliest);
  });

  const isHeard = (run) => range(run.length - 2).every((at) => model.isListed(...run.slice(at, at + 3)));
  for (const idiom of idioms) {
    const run = idiom.split(' ').map((word) => idOf.get(word));
    const fits = run.length > 2 && run.length <= MOST_WORDS && run.every((id) => tags[id]);
    if (fits && canBeIdiom(run.map((id) => tags[id])) && isHeard(run)) add(run, IDIOM_PATTERN);
  }
  return [...candidates.values()];
}
