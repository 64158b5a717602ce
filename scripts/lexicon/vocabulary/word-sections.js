import { BLOCK_SIZE, FIRST_CHARACTER, PRONUNCIATION_BREAK } from '../../../api/lexicon/query-only-words.js';
import { firstSlotOf, WORD_FLAGS } from '../../../api/lexicon/word-table.js';
import { countSyllables } from '../../../api/lexicon/phones.js';

const SLOT_COUNT = 2 ** 17;

const flagsOf = (entry, definedWords) =>
  (entry.isExplicit ? WORD_FLAGS.explicit : 0) |
  (definedWords.has(entry.word) ? WORD_FLAGS.defined : 0) |
  (entry.isProper ? WORD_FLAGS.proper : 0) |
  (entry.isGuess ? WORD_FLAGS.guessed : 0) |
  (entry.isReal ? WORD_FLAGS.real : 0) |
  (entry.isOffered && entry.commonerSpelling ? WORD_FLAGS.respelt : 0) |
  (WORD_FLAGS[entry.variety] ?? 0);

function packSharingPrefixes(items) {
  const bytes = [];
  const starts = [];
  items.forEach((item, index) => {
    let shared = 0;
    if (index % BLOCK_SIZE === 0) starts.push(bytes.length);
    else
      while (shared < Math.min(item.length, FIRST_CHARACTER - 1) && item[shared] === items[index - 1][shared]) shared++;
    bytes.push(shared, ...Array.from(item.slice(shared), (character) => character.charCodeAt(0)));
  });
  return [Uint8Array.from(bytes), Uint32Array.from(starts)];
}

function packQueryOnlyWords(entries) {
  const toCharacters = (phones) => String.fromCharCode(...phones.map((code) => code + FIRST_CHARACTER));
  const [queryTexts, queryTextStarts] = packSharingPrefixes(entries.map(({ word }) => word));
  const [querySounds, querySoundStarts] = packSharingPrefixes(
    entries.map(({ pronunciations }) => pronunciations.map(toCharacters).join(PRONUNCIATION_BREAK)),
  );
  return { queryTexts, queryTextStarts, querySounds, querySoundStarts };
}

/** The arrays that openWordTable reads. */
export function buildWordSections({ entries, offeredCount }, definedWords = new Set()) {
  const offered = entries.slice(0, offeredCount);
  const records = [];
  const starts = [];
  for (const { word, pronunciations } of offered) {
    starts.push(records.length);
    for (const phones of pronunciations) records.push(phones.length, ...phones);
    records.push(0);
    for (const letter of word) records.push(letter.charCodeAt(0));
  }
  starts.push(records.length);

  const slots = new Uint16Array(SLOT_COUNT);
  offered.forEach(({ word }, id) => {
    let slot = firstSlotOf(word, SLOT_COUNT);
    while (slots[slot] !== 0) slot = (slot + 1) % SLOT_COUNT;
    slots[slot] = id + 1;
  });

  return {
    ...packQueryOnlyWords(entries.slice(offeredCount)),
    wordRecords: Uint8Array.from(records),
    wordStarts: Uint32Array.from(starts),
    wordSlots: slots,
    wordFlags: Uint8Array.from(entries, (entry) => flagsOf(entry, definedWords)),
    wordSyllables: Uint8Array.from(offered, ({ pronunciations }) => countSyllables(pronunciations[0])),
    wordRankedCount: Uint32Array.of(offered.filter(({ rank }) => rank !== undefined).length),
  };
}
