import { createBritishReader, joinedInBritish, withLinkingR } from '../../../api/words/british/derive.js';
import { withoutG } from '../../../api/words/pronounce.js';
import { asVerb, suffixSplitsOf } from '../../../api/words/word-parts.js';
import { readPronunciations } from './sources.js';
import { distinct, soundOf } from './tidy-pronunciations.js';

const SHORTEST_PART = 4;
const PREFIX = /^(?:un|re|in|im|dis|mis|pre|sub|non)$/;

/** Each offered word's British pronunciations, by spelling. A word built on one in british.txt follows it. */
function britishPronunciationsOf(offered, toBritish) {
  const listed = readPronunciations('british');
  const american = new Map(offered.map(({ word, pronunciations }) => [word, pronunciations]));
  const soundsOf = (word) => (american.get(word) ?? []).map(soundOf);

  function fromStem(word) {
    for (const { stem, suffix } of suffixSplitsOf(word)) {
      const isBuiltOn = (phones) => soundsOf(word).includes(soundOf(suffix.add(phones)));
      if (!listed.has(stem) || !american.get(stem)?.some(isBuiltOn)) continue;
      const stems = suffix.isVerbal ? asVerb(listed.get(stem)) : listed.get(stem);
      return stems.map((phones) => joinedInBritish(suffix.add(withLinkingR(stem, phones))));
    }
    return undefined;
  }

  // Only an end that has the main stress, as in reschedule, can be swapped whole.
  function fromEnd(word) {
    const [usual] = american.get(word);
    for (let cut = 2; cut <= word.length - SHORTEST_PART; cut++) {
      const end = word.slice(cut);
      const own = listed.has(end) && american.get(end)?.find((phones) => usual.join().endsWith(`,${phones.join()}`));
      const head = own && usual.slice(0, -own.length);
      if (!head || !(PREFIX.test(word.slice(0, cut)) || (american.has(word.slice(0, cut)) && cut >= SHORTEST_PART)))
        continue;
      return listed.get(end).map((phones) => [...toBritish(word.slice(0, cut), head)[0], ...phones]);
    }
    return undefined;
  }

  for (const { word, otherSpellings = [] } of offered.toSorted((a, b) => a.word.length - b.word.length)) {
    const spellings = [word, ...otherSpellings.map((other) => other.word)];
    const found = spellings.map((text) => listed.get(text) ?? fromStem(text) ?? fromEnd(text)).find(Boolean);
    if (found) for (const text of spellings) listed.set(text, found);
  }

  const derived = ({ word, commonerSpelling = word, pronunciations }) =>
    listed.get(commonerSpelling) ?? distinct(pronunciations.flatMap((phones) => toBritish(commonerSpelling, phones)));
  const british = new Map();
  for (const entry of offered) british.set(entry.word, british.get(entry.fullForm)?.map(withoutG) ?? derived(entry));
  return british;
}

/** The vocabulary in American and in British. Each offered entry has the other accent's `otherPronunciations` too. */
export function inEachAccent(vocabulary) {
  const { entries, offeredCount, sections } = vocabulary;
  const british = britishPronunciationsOf(entries.slice(0, offeredCount), createBritishReader(sections.pairingCosts));
  const spokenIn = (accent, change) => ({
    ...vocabulary,
    accent,
    entries: entries.map((entry) => (entry.isOffered ? { ...entry, ...change(entry) } : entry)),
  });
  return [
    spokenIn('us', ({ word }) => ({ otherPronunciations: british.get(word) })),
    spokenIn('gb', ({ word, pronunciations }) => ({
      pronunciations: british.get(word),
      otherPronunciations: pronunciations,
    })),
  ];
}
