import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openUpgrade } from '../data/use-plan';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

/** Says at the foot of a list what Free allows. */
export function PlanNote({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Text variant="small" tone="muted">
        {message}
      </Text>
      <Button title={t('common:upgrade')} onPress={openUpgrade} />
    </View>
  );
}

const styles = StyleSheet.create({ note: { alignItems: 'flex-start', gap: SPACE.md, padding: SPACE.lg } });
