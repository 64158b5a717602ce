/** Browsers scroll a text field to its selection only as it takes focus. Focus then goes back to where it was. */
export function revealCaret(input) {
  const focused = document.activeElement;
  input.blur();
  input.focus();
  focused?.focus({ preventScroll: true });
}

/** Browsers decide for themselves when to show a keyboard. */
export function ensureKeyboard() {}
