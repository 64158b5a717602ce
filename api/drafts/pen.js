import { trackCaret } from './caret.js';
import { describePlace, placeAt, putWord } from './insertion.js';
import { pickWord, selectedWord, wordAround } from './words.js';

const MOST_UNDOS = 20;

/**
 * The writer's place in an open draft, and the words that the look-up puts there. It starts where the draft was last
 * edited. `write(body, caret)` changes the text, and returns false if that was refused.
 */
export function createPen(opened, write) {
  const body = () => opened.current()?.body ?? '';
  const caret = trackCaret(Math.min(opened.current().caret ?? Infinity, body().length));
  const listeners = new Set();
  const notify = () => listeners.forEach((listener) => listener());
  // A word that a synonym replaces though it is not selected, for as long as the text and the caret stay as they are.
  let held = null;
  let insertions = [];

  const hold = (word) => (held = word && { word, body: body(), at: caret.selection().end });

  function placeFor(type) {
    const { start, end } = caret.selection();
    const isHeld = held?.at === start && held.body === body();
    const word = type === 'synonym' && (start < end ? selectedWord(body(), { start, end }) : isHeld && held.word);
    return word || placeAt(body(), caret.insertionPoint());
  }

  const canUndo = () => insertions.at(-1)?.after === body();

  return {
    selection: caret.selection,
    pressed: caret.pressed,
    released: caret.released,
    typed: () => caret.typed(opened.current()?.caret),
    canUndo,

    selected(selection) {
      caret.selected(selection);
      notify();
    },

    subscribe(listener) {
      const unsubscribe = opened.subscribe(listener);
      listeners.add(listener);
      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },

    /** The word to look up, as `pickWord` gives it. */
    pick() {
      const { start, end } = caret.selection();
      const pointedAt = start === end ? wordAround(body(), start) : undefined;
      if (pointedAt) caret.forgetLastStop();
      hold(pointedAt);
      notify();
      return pickWord(body(), { start, end });
    },

    /** Where a word of a result type would go, as `describePlace` gives it. */
    describe: (type) => describePlace(body(), placeFor(type)),

    /** Puts a word in, with the caret after it. Another synonym then takes the place of the one just tried. */
    put(word, type) {
      const place = placeFor(type);
      const insertion = { before: body(), held, recall: caret.remember() };
      const { body: after, ...placed } = putWord(body(), place, word);
      const earlier = canUndo() ? insertions.slice(1 - MOST_UNDOS) : [];
      if (!write(after, placed.end)) return false;
      insertions = [...earlier, { ...insertion, after }];
      caret.place(placed.end);
      hold(place.start < place.end ? placed : null);
      notify();
      return true;
    },

    /** Takes the last word back, with the caret and the selection as they were, unless the text has changed since. */
    undo() {
      if (!canUndo()) return false;
      const insertion = insertions.pop();
      insertion.recall();
      held = insertion.held;
      write(insertion.before, caret.selection().end);
      notify();
      return true;
    },
  };
}
