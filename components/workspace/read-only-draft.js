import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { wholeTextOf } from '../../api/store/draft/draft.js';
import { SavingNotice } from '../saved/saving-notice';
import { SPACE } from '../theme/tokens';
import { IconButton } from '../ui/icon-button';
import { goBack, Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { ToastOutlet } from '../ui/toast';
import { useCopyWithToast } from '../word/use-copy';
import { UpgradePanel } from './upgrade-panel';
import { useDraftValue } from './use-open-draft';

export function ReadOnlyDraft({ opened }) {
  const { t } = useTranslation('workspace');
  const copy = useCopyWithToast();
  const isFocused = useIsFocused();
  const title = useDraftValue(opened, (draft) => draft.title);
  const body = useDraftValue(opened, (draft) => draft.body);

  // Pro may have ended in the middle of a line.
  useEffect(() => opened.save(), [opened]);

  const copyWhole = () => copy(wholeTextOf({ title, body }), { isOwnWriting: true });

  return (
    <Screen
      title={t('draft')}
      isTitleHidden
      onBack={goBack}
      actions={<IconButton icon="copy-outline" size={22} tone="text" label={t('copy')} onPress={copyWhole} />}
    >
      <ScrollView>
        <UpgradePanel isLapsed />
        <View style={styles.draft}>
          {title ? (
            <Text variant="title" level={2} selectable>
              {title}
            </Text>
          ) : null}
          <Text variant="verse" selectable>
            {body}
          </Text>
        </View>
      </ScrollView>
      {isFocused && <ToastOutlet />}
      <SavingNotice isOverTabs={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ draft: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl } });
