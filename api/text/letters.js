// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { æ: 'ae', œ: 'oe', ß: 'ss', ø: 'o', ð: 'th', þ: 'th', đ: 'd', ł: 'l', ħ: 'h', ı: 'i', ŋ: 'ng' };

/** 'café' → 'cafe'. Letters of other scripts stay. */
export function withoutAccents(text) {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const STRETCH = /([a-z])\1{2,}/g;
const MAX_STRETCHES_TRIED = 3;

/** What a stretched word may stand for, longest first: 'goood' → good, god. Empty if nothing is stretched. */
export function unstretchedSpellingsOf(text) {
  const stretchCount = text.match(STRETCH)?.length ?? 0;
  if (stretchCount === 0) return [];
  const spellings = [];
  for (let doubled = 2 ** Math.min(stretchCount, MAX_STRETCHES_TRIED) - 1; doubled >= 0; doubled--) {
    let index = 0;
    spellings.push(text.replace(STRETCH, (_, letter) => letter.repeat(1 + ((doubled >> index++) & 1))));
  }
  return spellings;
}

/** "drivin'" or 'drivin' → 'driving'; undefined if the text has no such ending. */
export const withFinalG = (text) => (/..in'?$/.test(text) ? text.replace(/'?$/, 'g') : undefined);

/** The spellings that a typed word may stand for, likeliest first: cafe for café, so for sooo, don't for dont. */
export function intendedSpellingsOf(text) {
  const plain = withoutAccents(text);
  const bare = plain.replace(/^['-]+|['-]+$/g, '');
  const spellings = new Set([text, plain, bare, ...unstretchedSpellingsOf(bare)]);
  spellings.add(bare.replace(/([ahwy])\1$/, '$1'));
  spellings.add(bare.replace(/-/g, ''));
  spellings.add(bare.replace(/^([a-z]+?)(t|ve|re|ll|all|s|m|d)$/, "$1'$2"));
  return [...spellings];
}
