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

/** Call as the app changes or refuses what was typed. React then sets the text, which throws the caret to its end. */
export function keepCaret(input) {
  const fromEnd = input.value.length - input.selectionEnd;
  queueMicrotask(() => {
    const at = Math.max(0, input.value.length - fromEnd);
    if (input.selectionEnd !== at) input.setSelectionRange(at, at);
  });
}

/** Tells `listener` when a keyboard starts (true) and stops (false) composing. Returns a function that ends that. */
export function watchComposition(input, listener) {
  const watching = new AbortController();
  input.addEventListener('compositionstart', () => listener(true), watching);
  input.addEventListener('compositionend', () => listener(false), watching);
  return () => watching.abort();
}
