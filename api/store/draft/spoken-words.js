// The words of a draft's text, told apart from its labels and asides.

// Apostrophes and single hyphens join the parts of a word. Dashes and double hyphens come between words.
const WORD = /['’]?[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’´`\u00AD\u2010\u2011-][\p{L}\p{M}\p{N}]+)*['’]?/gu;

// Whatever is in brackets, and a count of repeats at the end of a line.
const ASIDE = /\[[^[\]]*\]|\([^()]*\)|\{[^{}]*\}|(?:^|\s)(?:[x×] ?\d{1,2}|\d{1,2} ?[x×])\s*$/gi;

// In the four languages of the interface, since a writer may label an English song in their own.
const SECTION_NAMES =
  'intro|outro|verse|chorus|refrain|refrein|hook|bridge|interlude|breakdown|coda|solo|instrumental|middle eight|' +
  'middle|stanza|part|repeat|strophe|vers|couplet|pont|brug';
const SECTION = `(?:(?:pre|post|final|last|first|second|third|\\d(?:st|nd|rd|th))[ -]?)?(?:${SECTION_NAMES})`;
const NUMBER = '\\d{1,3}[a-z]?|[ivx]{1,4}|one|two|three|four|five|six|[a-d]';
const SECTION_LABEL = new RegExp(`^(?:repeat )?${SECTION}(?: ?(?:${NUMBER}))?$`, 'i');
const STANZA_NUMBER = /^\W*(?:\d{1,3}|[IVX]{2,5}|[IVX](?=\.))\W*$/;
const MOST_LABEL_WORDS = 4;

/** The `{ text, start, end }` of each word of `text`, which lies at `offset` in the draft. */
export const wordsIn = (text, offset) =>
  Array.from(text.matchAll(WORD), ({ 0: word, index }) => ({
    text: word,
    start: offset + index,
    end: offset + index + word.length,
  }));

/** The words of a line that are sung or read, which a label has none of. */
export function spokenWordsIn(line, offset) {
  const spoken = line.replace(ASIDE, (aside) => ' '.repeat(aside.length));
  const words = wordsIn(spoken, offset);
  const isLabel =
    words.length <= MOST_LABEL_WORDS &&
    (STANZA_NUMBER.test(spoken) || SECTION_LABEL.test(words.map(({ text }) => text).join(' ')));
  return isLabel ? [] : words;
}

export const isUnspoken = (line) => wordsIn(line, 0).length > 0 && spokenWordsIn(line, 0).length === 0;
