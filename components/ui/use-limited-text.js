import { useEffect, useRef, useState } from 'react';
import { keepCaret, watchComposition } from '../../api/device/caret';
import { useStableCallback } from './use-stable-callback';

/**
 * `{ value, onChangeText }` for the field in the ref `input`, whose `write(text)` refuses a text that does not `fit`.
 * Letters that a keyboard is still composing may pass the limit: what they become is then taken or refused whole.
 */
export function useLimitedText(input, { value, fits, write }) {
  const [overflow, setOverflow] = useState(null);
  const beforeComposing = useRef(null);

  const followComposition = useStableCallback((isComposing) => {
    const before = beforeComposing.current;
    beforeComposing.current = isComposing ? value : null;
    if (isComposing || overflow === null) return;
    write(before);
    write(overflow);
    setOverflow(null);
    keepCaret(input.current);
  });
  useEffect(() => watchComposition(input.current, followComposition), [input, followComposition]);

  function onChangeText(text) {
    if (beforeComposing.current !== null && !fits(text)) return setOverflow(text);
    if (overflow !== null) setOverflow(null);
    write(text);
    keepCaret(input.current);
  }

  return { value: overflow ?? value, onChangeText };
}
