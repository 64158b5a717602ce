const MOST_STOPS = 8;
const DOUBLE_TAP_MS = 500;

/**
 * Follows a text field's events to know where a looked-up word belongs. Selecting a word starts by putting the caret
 * in it, so the caret's last position is not the answer: the answer is where the writer had it before that.
 */
export function trackCaret(position) {
  let selection;
  let typedAt;
  // Where each press, or run of arrow keys, has left the caret since: `{ at, time, isInPassing }`.
  let stops;
  // What the next move of the caret is part of: 'typing', a 'newMove' or the 'sameMove'.
  let phase;
  let isPressed = false;

  function place(at) {
    selection = { start: at, end: at };
    typedAt = at;
    stops = [];
    phase = 'newMove';
  }
  place(position);

  const markLastStop = (isInPassing) => {
    if (stops.length > 0) stops = [...stops.slice(0, -1), { ...stops.at(-1), isInPassing }];
  };

  // Just after a word is a likely place for the next, so a stop there stands unless it was part of selecting.
  const ledToSelection = ({ at, isInPassing }) =>
    at === selection.end ? isInPassing : at >= selection.start && at < selection.end;

  return {
    selection: () => selection,
    insertionPoint: () => stops.at(-1)?.at ?? typedAt,

    /** The app itself put the caret here. */
    place,

    /** Gives a function that brings back all that is known now. */
    remember() {
      const known = { selection, typedAt, stops };
      return () => ({ selection, typedAt, stops } = known);
    },

    /** The caret's last move only pointed at a word to look up. */
    forgetLastStop() {
      if (stops.at(-1)?.at === selection.end) stops = stops.slice(0, -1);
    },

    /** The text changed, up to `end`. The caret's move may be reported just before or just after. */
    typed(end) {
      const hasMoved = selection.start === end && selection.end === end;
      place(selection.end);
      if (!hasMoved) phase = 'typing';
    },

    pressed() {
      if (phase === 'sameMove') markLastStop(Date.now() - stops.at(-1)?.time < DOUBLE_TAP_MS);
      phase = 'newMove';
      isPressed = true;
    },

    released() {
      isPressed = false;
    },

    selected({ start, end }) {
      if (start === end && phase === 'typing') return place(start);
      if (start === selection.start && end === selection.end) return;
      selection = { start: Math.min(start, end), end: Math.max(start, end) };
      const isSameMove = phase === 'sameMove';
      if (start === end) {
        // The press that came so soon was a tap elsewhere, not the second of a double tap.
        if (!isSameMove) markLastStop(false);
        const earlier = isSameMove ? stops.slice(0, -1) : stops.slice(-MOST_STOPS);
        stops = [...earlier, { at: start, time: Date.now(), isInPassing: isSameMove }];
        phase = 'sameMove';
      } else {
        if (isSameMove && isPressed) markLastStop(true);
        stops = stops.slice(0, stops.findLastIndex((stop) => !ledToSelection(stop)) + 1);
        phase = 'newMove';
      }
    },
  };
}
