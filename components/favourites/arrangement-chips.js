import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { FAVOURITE_ORDERS } from '../../api/store/browse.js';
import { drafts } from '../../api/store/drafts.js';
import { RESULT_TYPES } from '../../api/words/result-types.js';
import { createStyles } from '../theme/theme-context';
import { ChipStrip } from '../ui/chip-strip';
import { ChoiceGroup } from '../ui/choice-group';

export const ArrangementChips = memo(function ArrangementChips({ arrangement, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('favourites');
  const hasDrafts = useSelector((state) => drafts.selectAll(state).length > 0);
  const orders = FAVOURITE_ORDERS.filter((order) => order !== 'draft' || hasDrafts || order === arrangement.order);
  const types = RESULT_TYPES.map((type) => ({ value: type, title: t(`common:shortGroups.${type}`) }));

  return (
    <View style={styles.chips}>
      <ChipStrip>
        <ChoiceGroup
          label={t('type.label')}
          options={[{ value: null, title: t('type.all') }, ...types]}
          value={arrangement.type}
          onChange={(type) => onChange({ ...arrangement, type })}
          style={styles.line}
        />
      </ChipStrip>
      <ChipStrip>
        <ChoiceGroup
          label={t('order.label')}
          options={orders.map((order) => ({ value: order, title: t(`order.${order}`) }))}
          value={arrangement.order}
          onChange={(order) => onChange({ ...arrangement, order })}
          style={styles.line}
        />
      </ChipStrip>
    </View>
  );
});

const useStyles = createStyles(({ colours }) => ({
  chips: { borderBottomWidth: 1, borderColor: colours.rule },
  line: { flexWrap: 'nowrap' },
}));
