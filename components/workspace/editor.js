import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { LIMITS } from '../../api/store/draft/draft.js';
import { MAX_QUERY_LENGTH } from '../../api/text/clean-query.js';
import { SavingNotice } from '../saved/saving-notice';
import { useTheme } from '../theme/theme-context';
import { Notice } from '../ui/notice';
import { goBack, Screen } from '../ui/screen';
import { BodyField } from './body-field';
import { DraftActions } from './draft-actions';
import { DraftDetails } from './draft-details';
import { LookUpBar } from './look-up-bar';
import { LookUpResults } from './look-up-results';
import { useEditorNotice } from './use-editor-notice';

// The height that holds the title, the forms, four lines and the bar, and what the results add, at normal text size.
const ROOMY_HEIGHT = 290;
const RESULTS_HEIGHT = 190;

export function Editor({ opened }) {
  const { t } = useTranslation('workspace');
  const body = useRef(null);
  const [notice, showNotice] = useEditorNotice(opened);
  const [lookUp, setLookUp] = useState(null);
  const [height, setHeight] = useState(Infinity);
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  const scale = useTheme().textScale * useWindowDimensions().fontScale;
  const isCramped = height < (ROOMY_HEIGHT + (lookUp ? RESULTS_HEIGHT : 0)) * scale;

  function edit(field, value) {
    const isAccepted = opened.edit(field, value);
    if (isAccepted) return true;
    showNotice({ isError: true, message: t(`tooLong.${field}`, { max: LIMITS[field] }) });
    return false;
  }

  function lookUpWord() {
    const { query, error } = body.current.pickWord();
    showNotice(error ? { message: t(`lookUp.errors.${error}`, { max: MAX_QUERY_LENGTH }) } : null);
    if (query) setLookUp({ query, runId: `draft-${Date.now()}` });
  }

  function closeLookUp() {
    setLookUp(null);
    body.current.focus();
  }

  return (
    <Screen
      title={t('draft')}
      isTitleHidden
      onBack={goBack}
      actions={<DraftActions opened={opened} showNotice={showNotice} />}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <View testID="editor" style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
          <DraftDetails
            opened={opened}
            shouldMakeRoom={isCramped && (hasKeyboard || Boolean(lookUp))}
            onEdit={edit}
            onDone={() => body.current.focus()}
          />
          <BodyField ref={body} opened={opened} onEdit={(text) => edit('body', text)} />
          {notice && (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="always" style={styles.notice}>
              <Notice {...notice} />
            </ScrollView>
          )}
          <SavingNotice />
          <LookUpBar opened={opened} word={lookUp?.query} onLookUp={lookUpWord} onClose={closeLookUp} />
          {lookUp && <LookUpResults key={lookUp.runId} {...lookUp} onChoose={(word) => body.current.insert(word)} />}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, notice: { flexGrow: 0, flexShrink: 1 } });
