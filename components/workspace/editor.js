import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createPen } from '../../api/drafts/pen.js';
import { spellingOf } from '../../api/store/browse.js';
import { LIMITS } from '../../api/store/draft/draft.js';
import { MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { SavingNotice } from '../saved/saving-notice';
import { useTheme } from '../theme/theme-context';
import { goBack, Screen } from '../ui/screen';
import { ToastOutlet, useToast } from '../ui/toast';
import { useStableCallback } from '../ui/use-stable-callback';
import { useWordSheet } from '../word/word-sheet-context';
import { BodyField } from './body-field';
import { DraftActions } from './draft-actions';
import { DraftDetails } from './draft-details';
import { LookUpBar } from './look-up-bar';
import { LookUpResults } from './look-up-results';
import { StarredWords } from './starred-words';
import { useOtherVersionNotice } from './use-other-version-notice';
import { usePanel } from './use-panel';

// The height that holds the title, the forms, four lines and the bar, and what each view adds, at normal text size.
const ROOMY_HEIGHT = 290;
const VIEW_HEIGHTS = { results: 205, starred: 130 };
// With this much, as when the keyboard is down, the panel can show more words and still leave a verse in view.
const TALL_HEIGHT = 640;

export function Editor({ id, opened, onDelete }) {
  const { t } = useTranslation('workspace');
  const showToast = useToast();
  const showSheet = useWordSheet();
  const isFocused = useIsFocused();
  // The keyboard's library measures from the page's top. Its `automaticOffset` can leave the bar under the keyboard.
  const pageTop = useSafeAreaInsets().top;
  const body = useRef(null);
  const panel = usePanel(id);
  const [height, setHeight] = useState(Infinity);
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  const scale = useTheme().textScale * useWindowDimensions().fontScale;
  const isCramped = height < (ROOMY_HEIGHT + (VIEW_HEIGHTS[panel.view] ?? 0)) * scale;
  useOtherVersionNotice(id);

  const edit = useStableCallback((field, value, caret) => {
    const isAccepted = opened.edit(field, value, caret);
    if (!isAccepted) showToast({ isError: true, message: t(`tooLong.${field}`, { max: LIMITS[field] }) });
    return isAccepted;
  });
  const [pen] = useState(() => createPen(opened, (text, caret) => edit('body', text, caret)));

  function lookUpWord() {
    const { query, error } = pen.pick();
    showToast(error ? { message: t(`lookUp.errors.${error}`, { max: MAX_QUERY_LENGTH }) } : null);
    if (query) panel.search(query);
  }

  function closePanel() {
    panel.close();
    body.current.focus();
  }

  const words = {
    pen,
    draftId: id,
    rowCount: height < TALL_HEIGHT * scale ? 2 : 4,
    onChoose: (row, type) => pen.put(spellingOf(row), type) && body.current.resume(),
    onUndo: () => pen.undo() && body.current.resume(),
    onMenu: (target) => showSheet('menu', { ...target, draftId: id, onSearch: panel.search }),
  };

  // The text alone gives way to a notice, so nothing below one ever moves.
  return (
    <Screen
      title={t('draft')}
      isTitleHidden
      onBack={goBack}
      actions={<DraftActions opened={opened} onDelete={onDelete} />}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={pageTop} style={styles.fill}>
        <View testID="editor" style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <DraftDetails
            opened={opened}
            shouldMakeRoom={isCramped && (hasKeyboard || Boolean(panel.view))}
            onEdit={edit}
            onDone={() => body.current.focus()}
          />
          <BodyField ref={body} opened={opened} pen={pen} onEdit={(text) => edit('body', text)} />
          {isFocused && <ToastOutlet />}
          <SavingNotice isOverTabs={false} />
          {panel.lookUp && (
            <LookUpResults
              key={panel.lookUp.id}
              query={panel.lookUp.query}
              {...words}
              isShown={panel.view === 'results'}
            />
          )}
          {panel.view === 'starred' && <StarredWords {...words} />}
          <LookUpBar opened={opened} panel={panel} onLookUp={lookUpWord} onClose={closePanel} />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
