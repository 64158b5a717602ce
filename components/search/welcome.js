import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { Chip } from '../ui/chip';
import { EmptyState } from '../ui/empty-state';
import { useSubmitSearch } from '../data/search-request';

const EXAMPLES = ['light', 'orange', 'let it go'];

export function Welcome() {
  const { t } = useTranslation('search');
  const submit = useSubmitSearch();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState title={t('welcome.title')} message={t('welcome.message')}>
        <View style={styles.examples}>
          {EXAMPLES.map((word) => (
            <Chip key={word} title={word} label={t('searchFor', { word })} onPress={() => submit(word)} />
          ))}
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm } });
