import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectStanding } from '../../api/store/entitlement.js';
import { openUpgrade, usePlan } from '../data/use-plan';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { StandingNotice } from '../upgrade/standing-notice';
import { useRestore } from '../upgrade/use-restore';

export function PlanSection() {
  const { t } = useTranslation('settings');
  const { id } = usePlan();
  const hasBought = useSelector(selectStanding) !== 'free';
  const { restore, isRestoring, messageKey } = useRestore();
  return (
    <Section title={t('plan.title')}>
      <Text>{t(`plan.${id}`)}</Text>
      <StandingNotice />
      <View style={styles.buttons}>
        <Button
          title={t(hasBought ? 'plan.details' : 'common:upgrade')}
          kind={hasBought ? 'secondary' : 'primary'}
          onPress={openUpgrade}
        />
        <Button title={t('plan.restore')} isDisabled={isRestoring} onPress={restore} />
      </View>
      {messageKey && <Notice message={t(messageKey)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm } });
