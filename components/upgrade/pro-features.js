import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLANS } from '../../api/store/plans.js';
import { createStyles } from '../theme/theme-context';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';

const FEATURES = ['results', 'filters', 'definitions', 'library', 'workspace', 'copying', 'look'];
const NUMBERS = { pro: PLANS.pro.resultsPerType, free: PLANS.free.resultsPerType };

export function ProFeatures() {
  const styles = useStyles();
  const { t } = useTranslation('upgrade');
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map((feature) => (
        <View key={feature} role="listitem">
          <Text variant="prose">{t(`features.${feature}`, NUMBERS)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours }) => ({
  list: { gap: SPACE.xs, paddingLeft: SPACE.lg, borderLeftWidth: 1, borderColor: colours.margin },
}));
