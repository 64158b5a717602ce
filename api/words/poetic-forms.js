// The plain words behind old and poetic forms. The table is model-written.
const PLAIN_WORDS = new Map(
  `'cause:because 'gainst:against 'mid:amid 'midst:amid 'mongst:among 'neath:beneath neath:beneath 'round:around
  'til:until 'tween:between 'twixt:between 'tis:it_is 'twas:it_was 'twere:it_were 'twill:it_will afore:before
  aught:anything canst:can didst:did dost:do doth:does ere:before hadst:had hast:have hath:has o'er:over
  saith:says shalt:shall spake:spoke ta'en:taken thee:you thine:yours tho:though thou:you thro':through thy:your
  thyself:yourself wert:were whence:from_where wherefore:why whither:where ye:you`
    .split(/\s+/)
    .map((pair) => pair.replace('_', ' ').split(':')),
);

/** The words that an apostrophe may have been cut from: heav'n, lov'd, ne'er. */
export const unelidedSpellingsOf = (word) =>
  /[a-z]'[a-z]/.test(word) && !word.endsWith("'s") ? [...'eioauv'].map((letter) => word.replace("'", letter)) : [];

/** What a verb in -eth may be today: loveth, walketh, runneth. */
function thirdPersonsOf(word) {
  if (!/^[a-z]{2,}eth$/.test(word)) return [];
  const stem = word.slice(0, -3);
  return [`${stem}s`, `${stem}es`, `${stem.replace(/(.)\1$/, '$1')}s`];
}

/** The everyday word for a poetic form (o'er, ere, wand'ring, walketh), if it is one. */
export function plainWordOf(word, words) {
  if (PLAIN_WORDS.has(word)) return PLAIN_WORDS.get(word);
  // "Teeth" and "we'd" are words of today, and stand for no "tees" or "weed".
  if (words.idOf(word) >= 0 && !/e'e[nr]$/.test(word) && (words.offeredIdOf(word) >= 0 || word.includes("'")))
    return undefined;
  return [...unelidedSpellingsOf(word), ...thirdPersonsOf(word)].find((plain) => words.offeredIdOf(plain) >= 0);
}
