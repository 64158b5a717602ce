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
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/chip';
import { Text } from '../ui/text';

const OFFERED_COUNT = 4;
const LONGEST_TITLE = 22;

/** A chip for each of the pinned and latest drafts and for those that hold the word. The others can be found. */
export function DraftFiling({ favourite }) {
  const { t } = useTranslation('favourites');
  const dispatch = useDispatch();
  const drafts = useSelector(selectListedDrafts);
  const find = useMemo(() => createDraftFinder(drafts), [drafts]);
  const [findText, setFindText] = useState(null);
  const { draftIds = [] } = favourite;
  // A chip that is switched off stays, to be switched on again.
  const [touchedIds, setTouchedIds] = useState([]);
  if (drafts.length === 0) return null;

  const held = findText ? [] : drafts.filter(({ id }) => draftIds.includes(id) || touchedIds.includes(id));
  const offered = union(find(findText ?? '').slice(0, OFFERED_COUNT), held);

  function file(id, isFiled) {
    setTouchedIds([...touchedIds, id]);
    dispatch(fileFavourite(favourite, id, isFiled));
    tapLightly();
  }

  return (
    <>
      {findText !== null && <FindField autoFocus label={t('workspace:find')} value={findText} onChange={setFindText} />}
      <View role="group" aria-label={t('filing.group')} style={styles.chips}>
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
        {findText === null && drafts.length > offered.length && (
          <Chip icon="search" title={t('filing.more')} onPress={() => setFindText('')} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
