// A pair that one word nearly always opens or goes on with is only part of a phrase: (take) care of, (no) fly zone.
const MOST_BOUND_SHARE = 0.4;
// So is a pair that often follows a number, whichever it is: (six) feet tall, (ten) minute drive.
const MOST_COUNTED_SHARE = 0.2;
// And three words stop inside a compound if its second half often follows, and suits the verb: make a phone (call).
const MOST_COMPOUND_SHARE = 0.08;
const NUMBER =
  /^(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion)$/;
const ARTICLE = /^(?:an?|the)$/;

/** A test for whether a run of the model's word ids has lost its start or its end. `isOpen(id)` is for content words. */
export function createCutShortTest({ words, forEachRun, isListed }, logChanceOf, isOpen) {
  const [lostStart, lostEnd] = [new Set(), new Set()];
  const [countedShares, compoundEnds] = [new Map(), new Map()];
  const canBind = ([first, , last]) =>
    isOpen(first) || words[first] === 'no' || (ARTICLE.test(words[first]) && words[last] === 'of');

  forEachRun((run) => {
    if (run.length < 3) return;
    const [opening, closing] = [run.slice(0, 2), run.slice(1)];
    const shareOf = (pair) => Math.exp(logChanceOf(run) - logChanceOf(pair));
    const key = closing.join();
    if (NUMBER.test(words[run[0]])) countedShares.set(key, (countedShares.get(key) ?? 0) + shareOf(closing));
    if (canBind(run) && shareOf(closing) > MOST_BOUND_SHARE) lostStart.add(key);
    const onwardShare = isOpen(run[2]) ? shareOf(opening) : 0;
    if (onwardShare > MOST_BOUND_SHARE) lostEnd.add(opening.join());
    if (onwardShare > MOST_COMPOUND_SHARE && isOpen(run[1])) compoundEnds.set(opening.join(), run[2]);
  });

  function hasLostEnd(run) {
    if (run.length === 2) return lostEnd.has(run.join());
    const next = compoundEnds.get(run.slice(1).join());
    return next !== undefined && isOpen(run[0]) && isListed(run[0], run[1], next);
  }

  return function isCutShort(run) {
    const start = run.slice(0, 2).join();
    return lostStart.has(start) || countedShares.get(start) > MOST_COUNTED_SHARE || hasLostEnd(run);
  };
}
