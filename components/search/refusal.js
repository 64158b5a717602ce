import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSubmitSearch } from '../data/search-request';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** Takes the results' place when the text in the field cannot be searched. */
export function Refusal({ suggestion }) {
  const { t } = useTranslation('search');
  const submit = useSubmitSearch();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <EmptyState title={t('refusal.title')} message={t('refusal.message')}>
        {suggestion && (
          <Button
            kind="primary"
            icon="search"
            title={t('refusal.searchFor', { word: suggestion })}
            onPress={() => submit(suggestion)}
            style={styles.offer}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ offer: { marginTop: SPACE.sm } });
