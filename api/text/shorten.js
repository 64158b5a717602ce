const ELLIPSIS = '…';

// What a reader takes for one character: a flag, or anything with its accents, skin tone and joined emoji.
// Hermes has no Intl.Segmenter.
const CHARACTER = /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\S)*/gu;
const LOOSE_END = /[\s,;:.…([\-–—]+$/;

function charactersOf(text, most = Infinity) {
  const characters = [];
  for (const [character] of text.matchAll(CHARACTER)) {
    if (characters.push(character) >= most) break;
  }
  return characters;
}

/** At most `max` characters of `text`, cut after a word unless that would lose more than half of them. */
export function shorten(text, max) {
  const characters = charactersOf(text, max + 1);
  if (characters.length <= max) return text;
  const lastSpace = characters.lastIndexOf(' ', max - 1);
  const kept = characters.slice(0, lastSpace >= max / 2 ? lastSpace : max - 1).join('');
  return (kept.replace(LOOSE_END, '') || kept) + ELLIPSIS;
}

/** As `shorten`, but cut in the middle, for texts that differ only towards their ends. */
export function shortenKeepingEnd(text, max) {
  const characters = charactersOf(text);
  if (characters.length <= max) return text;
  const ending = characters.slice(-Math.floor(max / 2));
  const fromWord = ending.slice(ending.indexOf(' ') + 1);
  return shorten(text, max - fromWord.length) + fromWord.join('');
}
