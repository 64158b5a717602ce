// A pair that one word nearly always opens or goes on with is only part of a phrase: (take) care of, (a) lot of.
const MOST_BOUND_SHARE = 0.4;
// So is a pair that often follows a number, whichever it is: (six) feet tall, (ten) minute drive.
const MOST_COUNTED_SHARE = 0.2;
const NUMBER =
  /^(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million|billion)$/;
const ARTICLE = /^(?:an?|the)$/;

/** A test for whether a run of the model's word ids has lost its start or its end. `isOpen(id)` is for content words. */
export function createCutShortTest({ words, forEachRun }, logChanceOf, isOpen) {
  const [lostStart, lostEnd] = [new Set(), new Set()];
  const countedShares = new Map();
  forEachRun((run) => {
    if (run.length < 3) return;
    const [opening, closing] = [run.slice(0, 2), run.slice(1)];
    const shareOf = (pair) => Math.exp(logChanceOf(run) - logChanceOf(pair));
    const key = closing.join();
    if (NUMBER.test(words[run[0]])) countedShares.set(key, (countedShares.get(key) ?? 0) + shareOf(closing));
    const canBind = isOpen(run[0]) || (ARTICLE.test(words[run[0]]) && words[run[2]] === 'of');
    if (canBind && shareOf(closing) > MOST_BOUND_SHARE) lostStart.add(key);
    if (isOpen(run[2]) && shareOf(opening) > MOST_BOUND_SHARE) lostEnd.add(opening.join());
  });

  return function isCutShort(run) {
    const start = run.slice(0, 2).join();
    return (
      lostStart.has(start) || countedShares.get(start) > MOST_COUNTED_SHARE || (run.length === 2 && lostEnd.has(start))
    );
  };
}
