import { useState } from 'react';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { offsetOf, placeAt } from './lay-out-lines';

const TOP = { type: RESULT_TYPES[0], within: 0 };

// By open search, so that Back finds each as it was left.
const places = new WeakMap();

function placeIn(opened, listKey) {
  const place = places.get(opened) ?? TOP;
  return place.listKey === listKey ? place : { type: place.type, within: 0, listKey };
}

/**
 * Keeps the writer's place as the lines change. A new search starts at the top, another order or filter at the start of
 * the group being read, and anything else where they were. The list must be opened anew whenever `opening` changes.
 */
export function useListPlace(opened, { listKey, hold }, lines) {
  const [seen, setSeen] = useState({ opening: 0, currentType: TOP.type });
  const place = placeIn(opened, listKey);
  const offset = lines ? offsetOf(lines, place) : 0;

  if (seen.opened !== opened || seen.listKey !== listKey || seen.lines !== lines) {
    const isSameList = seen.opened === opened && seen.listKey === listKey && seen.lines && lines;
    const isInPlace = isSameList && offsetOf(seen.lines, place) === offset;
    if (lines) places.set(opened, { ...placeAt(lines, offset), listKey });
    setSeen({ opened, listKey, lines, currentType: place.type, opening: seen.opening + (isInPlace ? 0 : 1) });
  }

  function moveTo(next) {
    hold();
    places.set(opened, { ...next, listKey });
  }

  return {
    opening: seen.opening,
    currentType: seen.currentType,
    offset,

    jumpTo(type) {
      moveTo({ type, within: 0 });
      setSeen((last) => ({ ...last, currentType: type, opening: last.opening + 1 }));
    },

    follow(scrolledTo) {
      // The list also reports the scroll that opened it.
      if (Math.abs(scrolledTo - offsetOf(lines, placeIn(opened, listKey))) < 1) return;
      const next = placeAt(lines, scrolledTo);
      moveTo(next);
      if (next.type !== seen.currentType) setSeen((last) => ({ ...last, currentType: next.type }));
    },
  };
}
