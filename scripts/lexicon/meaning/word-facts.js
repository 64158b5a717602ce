import { isSlur } from '../../../api/text/offensive.js';

const UNRANKED = 80000;

/** What the meaning build needs to know of the vocabulary, by text. */
export function describeWords({ entries, offeredCount, idOf }) {
  const entryOf = (text) => entries[idOf.get(text)];
  const offeredIdOf = (text) => {
    const id = idOf.get(text);
    return id < offeredCount ? id : undefined;
  };
  const isOffered = (text) => offeredIdOf(text) !== undefined;

  function listedSpellingOf(text) {
    const joined = text.includes('-') ? text.replaceAll('-', '') : text;
    // "Light-hearted" is "lighthearted", but "re-cover" is not "recover".
    const word = isOffered(joined) && !/^[a-z]{1,3}-/.test(text) ? joined : text;
    return entryOf(word)?.commonerSpelling ?? word;
  }

  return {
    entries,
    offeredIdOf,
    isOffered,
    listedSpellingOf,
    isKnown: (text) => isOffered(text) || entryOf(text)?.size !== undefined || (idOf.has(text) && isSlur(text)),
    isProper: (text) => Boolean(entryOf(text)?.isProper),
    rankOf: (text) => (offeredIdOf(text) ?? UNRANKED) + 1,
  };
}
