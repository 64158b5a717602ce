import { KeyboardController } from 'react-native-keyboard-controller';

/** Scrolls a text field to its selection. iOS does not do so by itself when the field shrinks. */
export const revealCaret = (input, { start, end }) => input.setSelection(start, end);

/** A field that took focus behind a closing sheet, or before the app's window did, may have got no keyboard. */
export function ensureKeyboard(input) {
  if (input.isFocused() && !KeyboardController.isVisible()) KeyboardController.setFocusTo('current');
}

/** A phone reports the caret's move with every edit, so there is nothing to add. */
export function reportCaret() {}

/** A phone's field keeps its caret when the app changes what was typed. */
export function keepCaret() {}

/** React Native does not tell when a keyboard is composing. */
export const watchComposition = () => undefined;
