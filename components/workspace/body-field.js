import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { ensureKeyboard, reportCaret, revealCaret } from '../../api/device/caret';
import { trackCaret } from '../../api/drafts/caret.js';
import { insertWord, pickWord } from '../../api/drafts/words.js';
import { createStyles, useTheme } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { useDraftValue } from './use-open-draft';

// Time for a sheet to close and a screen to slide in, and for the keyboard to stop moving.
const ARRIVAL_MS = 600;
const SETTLING_MS = 80;

/** The draft's text, which starts focused with the caret at its end. `ref` gets `focus`, `pickWord` and `insert`. */
export function BodyField({ ref, opened, onEdit }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation('workspace');
  const input = useRef(null);
  const body = useDraftValue(opened, (draft) => draft.body) ?? '';
  const [caret] = useState(() => trackCaret(body.length));
  // Set only until the writer's next move, since a selection held from here would fight their keyboard.
  const [forcedSelection, setForcedSelection] = useState(caret.selection);
  const size = useRef({ height: Infinity });

  useEffect(() => {
    const timer = setTimeout(() => ensureKeyboard(input.current), ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  function revealCaretSoon() {
    clearTimeout(size.current.timer);
    size.current.timer = setTimeout(() => input.current && revealCaret(input.current, caret.selection()), SETTLING_MS);
  }

  function followHeight({ nativeEvent: { layout } }) {
    if (layout.height < size.current.height) revealCaretSoon();
    size.current.height = layout.height;
  }

  function changeText(text) {
    const isAccepted = onEdit(text);
    if (isAccepted) {
      reportCaret(input.current, caret.selected);
      caret.typed();
    }
    setForcedSelection(isAccepted ? undefined : { ...caret.selection() });
  }

  function followSelection({ nativeEvent: { selection } }) {
    // A refused paste still reports a caret, which may lie past the end.
    if (selection.end > opened.current()?.body.length) return;
    caret.selected(selection);
    // Setting it to what it already is would still cost a render for every key.
    if (forcedSelection) setForcedSelection(undefined);
  }

  useImperativeHandle(ref, () => ({
    focus: () => input.current.focus(),
    pickWord: () => pickWord(body, caret.selection()),
    insert(word) {
      const inserted = insertWord(body, caret.insertionPoint(), word);
      if (!onEdit(inserted.body)) return;
      caret.place(inserted.caret);
      setForcedSelection(caret.selection());
      input.current.focus();
      revealCaretSoon();
    },
  }));

  return (
    <TextInput
      ref={input}
      multiline
      autoFocus
      autoComplete="off"
      aria-label={t('body')}
      placeholder={t('bodyHint')}
      placeholderTextColor={colours.muted}
      selectionColor={colours.accent}
      keyboardAppearance={colours.scheme}
      value={body}
      selection={forcedSelection}
      onChangeText={changeText}
      onSelectionChange={followSelection}
      onPressIn={caret.pressed}
      onPointerDown={caret.pressed}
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
