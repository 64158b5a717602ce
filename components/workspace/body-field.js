import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { ensureKeyboard, reportCaret, revealCaret } from '../../api/device/caret';
import { fitsLimit } from '../../api/store/draft/draft.js';
import { createStyles, useTheme } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { useLimitedText } from '../ui/use-limited-text';
import { useDraftValue } from './use-open-draft';

// Time for a sheet to close and a screen to slide in, and for the keyboard to stop moving.
const ARRIVAL_MS = 600;
const SETTLING_MS = 80;

/**
 * The draft's text, which starts focused with the caret where `pen` is. `ref` gets `focus`, and `resume` for after the
 * pen has moved.
 */
export function BodyField({ ref, opened, pen, onEdit }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation('workspace');
  const input = useRef(null);
  const body = useDraftValue(opened, (draft) => draft.body) ?? '';
  // Set only until the writer's next move, since a selection held from here would fight their keyboard.
  const [forcedSelection, setForcedSelection] = useState(pen.selection);
  const size = useRef({ height: Infinity });

  useEffect(() => {
    const timer = setTimeout(() => ensureKeyboard(input.current), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function revealCaretSoon() {
    clearTimeout(size.current.timer);
    size.current.timer = setTimeout(() => input.current && revealCaret(input.current, pen.selection()), SETTLING_MS);
  }

  function followHeight({ nativeEvent: { layout } }) {
    if (layout.height < size.current.height) revealCaretSoon();
    size.current.height = layout.height;
  }

  function write(text) {
    const isAccepted = onEdit(text);
    if (isAccepted) {
      reportCaret(input.current, pen.selected);
      pen.typed();
    }
    setForcedSelection(isAccepted ? undefined : { ...pen.selection() });
  }
  const text = useLimitedText(input, { value: body, fits: (typed) => fitsLimit('body', typed), write });

  function followSelection({ nativeEvent: { selection } }) {
    // A refused paste still reports a caret, which may lie past the end.
    if (selection.end > opened.current()?.body.length) return;
    pen.selected(selection);
    // Setting it to what it already is would still cost a render for every key.
    if (forcedSelection) setForcedSelection(undefined);
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current.focus(),
    resume() {
      setForcedSelection({ ...pen.selection() });
      input.current.focus();
      revealCaretSoon();
    },
  }));

  return (
    <TextInput
      ref={input}
      multiline
      autoFocus
      disableFullscreenUI
      autoComplete="off"
      aria-label={t('body')}
      placeholder={t('bodyHint')}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      keyboardAppearance={colours.scheme}
      {...text}
      selection={forcedSelection}
      onSelectionChange={followSelection}
      onPressIn={pen.pressed}
      onPressOut={pen.released}
      onPointerDown={pen.pressed}
      onPointerUp={pen.released}
      onBlur={opened.save}
      onLayout={followHeight}
      style={styles.body}
    />
  );
}

const useStyles = createStyles(({ colours, type }) => ({
  body: {
    ...type.verse,
    flex: 1,
    minHeight: 2 * type.verse.lineHeight,
    marginLeft: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderLeftWidth: 1,
    borderColor: colours.margin,
    color: colours.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
