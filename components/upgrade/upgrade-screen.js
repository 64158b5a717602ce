import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { entitlements } from '../../api/billing/index.js';
import { selectEntitlement, selectStanding } from '../../api/store/entitlement.js';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Link } from '../ui/link';
import { Notice } from '../ui/notice';
import { goBack, Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { useToast } from '../ui/toast';
import { Offer } from './offer';
import { ProFeatures } from './pro-features';
import { ManageLink, StandingNotice } from './standing-notice';
import { TestStoreSwitch } from './test-store-switch';
import { useRestore } from './use-restore';

export function UpgradeScreen() {
  const { t } = useTranslation('upgrade');
  const navigation = useNavigation();
  const showToast = useToast();
  const entitlement = useSelector(selectEntitlement);
  const standing = useSelector(selectStanding);

  function returnWithPro() {
    showToast({ message: t('unlocked') });
    // The store can answer after the writer has already left.
    if (navigation.isFocused()) goBack();
  }

  function renderPlans() {
    if (entitlements.id === 'none') return <Notice message={t('unavailable')} />;
    if (standing === 'pro') return <OwnedPlan {...entitlement} />;
    // A pending purchase may never be settled, and Apple does not report one that is declined.
    return (standing === 'free' || standing === 'pending') && <Offer onBought={returnWithPro} />;
  }

  return (
    <Screen title={t('title')} onBack={goBack} isScrolling>
      <ProFeatures />
      <StandingNotice />
      {renderPlans()}
      {entitlements.id !== 'none' && <RestoreAndTerms onRestored={returnWithPro} />}
      {entitlements.testSwitch && <TestStoreSwitch />}
    </Screen>
  );
}

function OwnedPlan({ source, inTrial }) {
  const { t } = useTranslation('upgrade');
  return (
    <View>
      <Text variant="subtitle">{t(inTrial ? 'owned.trial' : 'owned.pro')}</Text>
      <Text tone="muted">{t(`plans.${source}.name`)}</Text>
      {source !== 'lifetime' && <ManageLink />}
    </View>
  );
}

function RestoreAndTerms({ onRestored }) {
  const { t } = useTranslation('upgrade');
  const { restore, isRestoring, messageKey } = useRestore();
  const restoreAndReturn = async () => (await restore()) === 'restored' && onRestored();
  return (
    <View style={styles.stack}>
      <Button title={t('restore')} isDisabled={isRestoring} onPress={restoreAndReturn} />
      {messageKey && <Notice message={t(messageKey)} />}
      <View style={styles.links}>
        {entitlements.termsUrl && <Link title={t('termsOfUse')} url={entitlements.termsUrl} />}
        <Button kind="plain" title={t('privacy')} onPress={() => router.navigate('/about')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.lg,
  },
});
