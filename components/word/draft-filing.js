import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { tapLightly } from '../../api/device/haptics';
import { createDraftFinder, selectListedDrafts } from '../../api/store/browse.js';
import { titleOf } from '../../api/store/draft/draft.js';
import { fileFavourite } from '../../api/store/favourites.js';
import { shorten } from '../../api/text/shorten.js';
import { FindField } from '../saved/find-field';
import { Chip } from '../ui/chip';
import { ChipStrip } from '../ui/chip-strip';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

const OFFERED_COUNT = 5;
const LONGEST_TITLE = 22;

/** A chip for each draft that holds the word, then for the pinned and latest ones. The others can be found. */
export function DraftFiling({ favourite }) {
  const { t } = useTranslation('favourites');
  const dispatch = useDispatch();
  const drafts = useSelector(selectListedDrafts);
  const find = useMemo(() => createDraftFinder(drafts), [drafts]);
  const [findText, setFindText] = useState(null);
  const { draftIds = [] } = favourite;
  // The chips keep their order while they are switched on and off.
  const [leadingIds, setLeadingIds] = useState(draftIds);
  if (drafts.length === 0) return null;

  const leading = findText ? [] : drafts.filter(({ id }) => leadingIds.includes(id));
  const offered = union(leading, find(findText ?? '').slice(0, OFFERED_COUNT));

  function file(id, isFiled) {
    if (findText) setLeadingIds([...leadingIds, id]);
    dispatch(fileFavourite(favourite, id, isFiled));
    tapLightly();
  }

  return (
    <>
      {findText !== null && <FindField autoFocus label={t('workspace:find')} value={findText} onChange={setFindText} />}
      <View style={styles.line}>
        <ChipStrip role="group" aria-label={t('filing.group')} style={styles.strip} contentStyle={styles.chips}>
          <Text aria-hidden variant="small" tone="muted">
            {t(offered.length > 0 ? 'filing.label' : 'workspace:noMatch.title')}
          </Text>
          {offered.map((draft) => {
            const isFiled = draftIds.includes(draft.id);
            const title = titleOf(draft) || t('workspace:untitled');
            return (
              <Chip
                key={draft.id}
                role="checkbox"
                aria-checked={isFiled}
                icon={isFiled ? 'checkmark' : 'add'}
                title={shorten(title, LONGEST_TITLE)}
                label={title}
                isSelected={isFiled}
                onPress={() => file(draft.id, !isFiled)}
              />
            );
          })}
        </ChipStrip>
        {findText === null && drafts.length > offered.length && (
          <IconButton icon="search" tone="accent" label={t('filing.more')} onPress={() => setFindText('')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  strip: { flex: 1 },
  chips: { paddingHorizontal: 0 },
});
