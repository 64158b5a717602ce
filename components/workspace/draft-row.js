import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { listWords, selectStarredByDraft } from '../../api/store/browse.js';
import { pathOf, titleOf } from '../../api/store/draft/draft.js';
import { selectShortcutDrafts } from '../../api/store/drafts.js';
import { StarredLine } from '../saved/marked-line';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export const DraftRow = memo(function DraftRow({ draft, calendar }) {
  const styles = useStyles();
  const { t } = useTranslation('workspace');
  const hasShortcut = useSelector((state) => selectShortcutDrafts(state).includes(draft));
  const starred = listWords(useSelector(selectStarredByDraft).get(draft.id) ?? []).join(', ');
  const title = titleOf(draft) || t('untitled');
  const details = [
    draft.copyOf && t('otherVersion'),
    t(`forms.${draft.form}`),
    `${calendar.formatDay(draft.updatedAt)}, ${calendar.formatTime(draft.updatedAt)}`,
  ].filter(Boolean);
  const marker = draft.pinned && t(hasShortcut ? 'pin.withShortcut' : 'pin.withoutShortcut');

  return (
    <Pressable
      testID="draft"
      label={[title, ...details, marker, starred && t('history:starred', { words: starred })]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate(pathOf(draft.id))}
      style={styles.row}
    >
      <Text variant="word" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.details}>
        <Text variant="small" tone="muted">
          {details.join(' · ')}
        </Text>
        {marker && (
          <View style={styles.marker}>
            <Icon name={hasShortcut ? 'pin' : 'pin-outline'} size={14} tone={hasShortcut ? 'accent' : 'muted'} />
            <Text variant="small" tone={hasShortcut ? 'accent' : 'muted'} style={styles.markerText}>
              {marker}
            </Text>
          </View>
        )}
      </View>
      {starred ? <StarredLine numberOfLines={1}>{starred}</StarredLine> : null}
    </Pressable>
  );
});

const useStyles = createStyles(({ colours }) => ({
  row: {
    gap: 2,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  marker: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  markerText: { flexShrink: 1 },
}));
