/** Browsers scroll a text field to its selection only as it takes focus. Focus then goes back to where it was. */
export function revealCaret(input) {
  const focused = document.activeElement;
  input.blur();
  input.focus();
  focused?.focus({ preventScroll: true });
}

/** Browsers decide for themselves when to show a keyboard. */
export function ensureKeyboard() {}

/** React reports the caret only after a key or a click, so it misses the move that dictation makes. */
export const reportCaret = (input, listener) => listener({ start: input.selectionStart, end: input.selectionEnd });
