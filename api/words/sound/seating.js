// The first screenful of a list is what a writer judges it by, so some rows have to wait however well they score.
import { FIRST_SCREEN } from '../result-types.js';
import { isOffBeat } from './kinds.js';
import { WORD_TRAITS } from './rhyme-index.js';
import { BEAT } from './tails.js';

/** Of the first screen, each sort of row may take only `most` places, and none of the first `after`. */
export const SEATS = {
  offBeat: { after: 3, most: 2 },
  // These keep the stressed vowel only as some accents say it.
  accent: { after: 3, most: 3 },
  // A line can hardly lean on these endings: hunGRY, sea; happiNESS, guess.
  faint: { after: FIRST_SCREEN, most: 0 },
  filler: { after: FIRST_SCREEN, most: 0 },
  clinical: { after: 3, most: 2 },
};

/**
 * `seat(matches, choices)` reorders ranked matches by SEATS. Those still waiting when the others run out are left off,
 * since they would only pad a short list, unless they rhyme in some accent or a filter has picked them out. A kind that
 * was asked for never waits. `mayWait(match)` says whether SEATS bears on one.
 */
export function createSeating({ wordTraits, listingOnsets, isFiller }) {
  const soundsSame = (a, b) => a.near?.tail === b.near?.tail && listingOnsets[a.listing] === listingOnsets[b.listing];

  function sortOf({ id, kind, beat }, kinds) {
    if (isFiller(id) && kind !== 'exact') return 'filler';
    if (wordTraits[id] & WORD_TRAITS.clinical) return 'clinical';
    if (kinds) return undefined;
    if (isOffBeat(kind)) return beat >= BEAT.weak ? 'faint' : 'offBeat';
    return beat === BEAT.accent ? 'accent' : undefined;
  }

  function seat(matches, { kinds, isFiltered }) {
    const seated = [];
    const waiting = [];
    const taken = { offBeat: 0, accent: 0, faint: 0, filler: 0, clinical: 0 };
    let lastOffBeat;

    function maySit(match) {
      const sort = sortOf(match, kinds);
      // Sea and see would spend both places on one sound.
      if (sort === 'offBeat' && lastOffBeat && soundsSame(match, lastOffBeat)) return false;
      return !sort || (seated.length >= SEATS[sort].after && taken[sort] < SEATS[sort].most);
    }

    const mayEndList = (match) => (isOffBeat(match.kind) ? isFiltered : sortOf(match, kinds) === 'accent');

    let next = 0;
    while (seated.length < FIRST_SCREEN) {
      const ready = waiting.findIndex(maySit);
      while (ready < 0 && next < matches.length && !maySit(matches[next])) waiting.push(matches[next++]);
      const match = ready < 0 ? matches[next++] : waiting.splice(ready, 1)[0];
      if (!match) return seated.concat(waiting.filter(mayEndList));
      seated.push(match);
      const sort = sortOf(match, kinds);
      if (sort) taken[sort]++;
      if (sort === 'offBeat') lastOffBeat = match;
    }
    return seated.concat(waiting, matches.slice(next));
  }

  return { seat, mayWait: (match) => sortOf(match) !== undefined };
}
