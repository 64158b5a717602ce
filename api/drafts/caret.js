const MOST_STOPS = 8;

/**
 * Follows a text field's events to know where a looked-up word belongs. Selecting a word starts by putting the caret
 * in it, so the caret's last position is not the answer: the answer is where the writer had it before that.
 */
export function trackCaret(position) {
  let selection;
  let typedAt;
  // Where each press, or run of arrow keys, has left the caret since.
  let stops;
  // What the next move of the caret is part of: 'typing', a 'newMove' or the 'sameMove'.
  let phase;

  function place(at) {
    selection = { start: at, end: at };
    typedAt = at;
    stops = [];
    phase = 'newMove';
  }
  place(position);

  return {
    selection: () => selection,
    insertionPoint: () => stops.at(-1) ?? typedAt,

    /** The app itself put the caret here. */
    place,

    /** The text changed. The caret's move may be reported just before or just after. */
    typed() {
      place(selection.end);
      phase = 'typing';
    },

    pressed() {
      phase = 'newMove';
    },

    selected({ start, end }) {
      if (start === end && phase === 'typing') return place(start);
      selection = { start: Math.min(start, end), end: Math.max(start, end) };
      if (start === end) {
        stops = [...(phase === 'sameMove' ? stops.slice(0, -1) : stops.slice(-MOST_STOPS)), start];
        phase = 'sameMove';
      } else {
        while (stops.at(-1) >= selection.start && stops.at(-1) <= selection.end) stops.pop();
        phase = 'newMove';
      }
    },
  };
}
