import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isOtherScript } from '../../api/text/clean-query.js';
import { SPACE } from '../theme/tokens';
import { Text } from '../ui/text';

/** Says when the query is not English, when its sound is a guess, and when the subject asked for is unknown. */
export function QueryNote({ search: { query, isGuess, isSubjectUnknown, filters } }) {
  const { t } = useTranslation('search');
  const notes = [
    query && isOtherScript(query) ? t('otherScript') : isGuess && t('guess'),
    isSubjectUnknown && t('filters.unknownSubject', { subject: filters.about }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text role="status" variant="small" tone="muted" style={styles.note}>
      {notes.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } });
