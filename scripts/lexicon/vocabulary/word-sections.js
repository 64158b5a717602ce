import { ACCENTS } from '../../../api/lexicon/accents.js';
import { BLOCK_SIZE, FIRST_CHARACTER, PRONUNCIATION_BREAK } from '../../../api/lexicon/query-only-words.js';
import { firstSlotOf, WORD_FLAGS } from '../../../api/lexicon/word-table.js';
import { countSyllables } from '../../../api/lexicon/phones.js';

const SLOT_COUNT = 2 ** 17;

const flagsOf = (entry, definedWords) =>
  (entry.isExplicit ? WORD_FLAGS.explicit : 0) |
  (definedWords.has(entry.fullForm ?? entry.word) ? WORD_FLAGS.defined : 0) |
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

function packRecords(offered, textOf) {
  const records = [];
  const starts = [];
  for (const entry of offered) {
    starts.push(records.length);
    for (const phones of entry.pronunciations) records.push(phones.length, ...phones);
    records.push(0);
    for (const letter of textOf(entry)) records.push(letter.charCodeAt(0));
  }
  return [Uint8Array.from(records), Uint32Array.from([...starts, records.length])];
}

const capitalsOf = ({ word, display = word }) =>
  [...display].reduce((bits, letter, at) => (letter === word[at] ? bits : bits | (1 << at)), 0);

/** The arrays that openWordTable reads for one accent, from the vocabulary in that accent. */
export function buildAccentSections({ accent, entries, offeredCount }) {
  const offered = entries.slice(0, offeredCount);
  const [accentRecords, accentStarts] = accent === 'us' ? [] : packRecords(offered, () => '');
  return {
    accent: Uint8Array.of(ACCENTS.indexOf(accent)),
    wordSyllables: Uint8Array.from(offered, ({ pronunciations }) => countSyllables(pronunciations[0])),
    ...(accentRecords && { accentRecords, accentStarts }),
  };
}

/** The arrays that it reads for every accent. */
export function buildWordSections({ entries, offeredCount, idOf }, definedWords) {
  const offered = entries.slice(0, offeredCount);
  const [wordRecords, wordStarts] = packRecords(offered, ({ word }) => word);

  const slots = new Uint16Array(SLOT_COUNT);
  offered.forEach(({ word }, id) => {
    let slot = firstSlotOf(word, SLOT_COUNT);
    while (slots[slot] !== 0) slot = (slot + 1) % SLOT_COUNT;
    slots[slot] = id + 1;
  });

  return {
    ...packQueryOnlyWords(entries.slice(offeredCount)),
    wordRecords,
    wordStarts,
    wordSlots: slots,
    wordFlags: Uint8Array.from(entries, (entry) => flagsOf(entry, definedWords)),
    wordCapitals: Uint16Array.from(offered, capitalsOf),
    droppedGFullForms: Uint16Array.from(offered.flatMap(({ fullForm }) => (fullForm ? [idOf.get(fullForm)] : []))),
    wordRankedCount: Uint32Array.of(offered.filter(({ rank }) => rank !== undefined).length),
  };
}
