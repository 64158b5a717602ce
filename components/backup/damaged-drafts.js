import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  damagedDrafts,
  discardDamagedDraft,
  keepDamagedDraft,
  restoreDamagedDraft,
} from '../../api/store/damaged-drafts.js';
import { wholeTextOf } from '../../api/store/draft/draft.js';
import { salvageText } from '../../api/store/draft/salvage.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useUndo } from '../ui/toast';
import { useCopyWithToast } from '../word/use-copy';

const MOST_SHOWN = 3;
const PREVIEW_LINES = 6;

/** The text of drafts that could not be read, a few at a time, until the writer keeps or deletes each. */
export function DamagedDrafts() {
  const { t } = useTranslation('backup');
  const damaged = useSelector(damagedDrafts.selectAll);
  if (damaged.length === 0) return null;
  return (
    <View>
      <Notice isError icon="warning-outline" message={t('damaged.notice', { count: damaged.length })} />
      {damaged.slice(0, MOST_SHOWN).map((record) => (
        <DamagedDraft key={record.id} record={record} />
      ))}
    </View>
  );
}

function DamagedDraft({ record }) {
  const styles = useStyles();
  const { t } = useTranslation('backup');
  const dispatch = useDispatch();
  const copy = useCopyWithToast();
  const { offer } = useUndo();
  const text = wholeTextOf(salvageText(record.text));

  function discard() {
    dispatch(discardDamagedDraft(record.id));
    offer({ key: record, message: t('workspace:deleted'), undo: () => dispatch(restoreDamagedDraft(record)) });
  }

  return (
    <View testID="damaged-draft" style={styles.draft}>
      <Text numberOfLines={PREVIEW_LINES}>{text}</Text>
      <View style={styles.buttons}>
        <Button title={t('damaged.keep')} onPress={() => dispatch(keepDamagedDraft(record))} />
        <Button kind="plain" title={t('common:copy')} onPress={() => copy(text, { isOwnWriting: true })} />
        <Button kind="plain" title={t('common:delete')} onPress={discard} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  draft: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.surface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
}));
