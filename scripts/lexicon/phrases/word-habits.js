// What the company that a word keeps in the language model says about it.
import sumBy from 'lodash/sumBy.js';

const DETERMINERS = /^(?:an?|the|my|your|his|her|our|their|this|that)$/;
const OBJECTS = /^(?:me|him|us|them)$/;
const TITLES = /^(?:mr|mrs|mister|dr)$/;
// Verbs that take an object and then a bare verb.
const LETTING_VERBS = /^(?:lets?|letting|makes?|made|making|watch|hear|see|help)$/;
const VERB_TAGS = ['verb', 'verbS', 'past', 'participle', 'verbIng'];
const LEAST_OBJECT_SHARE = 0.0025;
const MOST_DETERMINED_MASS_NOUN = 0.25;

/**
 * By the model's word id, the share of a word's uses that come `beforeName`, `afterName`, `afterDeterminer` and
 * `beforeObject`. `isName(word)` is for the words that are nothing else.
 */
export function measureHabits({ words, logChance, forEachRun }, isName) {
  const habits = words.map(() => ({ beforeName: 0, afterName: 0, afterDeterminer: 0, beforeObject: 0 }));
  forEachRun((run) => {
    if (run.length > 2) return;
    const [first, second] = run;
    const shareOfFirst = Math.exp(logChance(first, second));
    const shareOfSecond = shareOfFirst * Math.exp(logChance(first) - logChance(second));
    if (isName(words[second])) habits[first].beforeName += shareOfFirst;
    if (OBJECTS.test(words[second])) habits[first].beforeObject += shareOfFirst;
    if (isName(words[first]) || TITLES.test(words[first])) habits[second].afterName += shareOfSecond;
    if (DETERMINERS.test(words[first])) habits[second].afterDeterminer += shareOfSecond;
  });
  return habits;
}

/** A word's tags, with those that only its habits show. */
export function withHabits(word, tags, { beforeObject, afterDeterminer }) {
  // An object all but settles that a word is a verb (phone me), and a determiner that it is a noun (take a break).
  const action = Math.sqrt(sumBy(VERB_TAGS, (tag) => tags[tag] ?? 0));
  const takesObject = beforeObject >= LEAST_OBJECT_SHARE ? action : 0;
  const thing = Math.sqrt((tags.noun ?? 0) + (tags.plural ?? 0));
  const massNoun = afterDeterminer <= MOST_DETERMINED_MASS_NOUN ? tags.noun : 0;
  return { ...tags, action, takesObject, thing, massNoun, lets: Number(LETTING_VERBS.test(word)) };
}
