import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { buyPlan } from '../../api/billing/actions.js';
import { entitlements } from '../../api/billing/index.js';
import { productOf } from '../../api/billing/products.js';
import { SPACE } from '../theme/tokens';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { PlanRow } from './plan-row';
import { useProducts } from './use-products';

/** The plans on sale, the button that buys the chosen one, and its terms. */
export function Offer({ onBought }) {
  const { t } = useTranslation('upgrade');
  const dispatch = useDispatch();
  const { data: products, isError, refetch } = useProducts();
  const [chosenId, setChosenId] = useState('annual');
  const [status, setStatus] = useState('idle');

  if (isError)
    return <Notice isError message={t('noPrices')} action={{ title: t('common:retry'), onPress: () => refetch() }} />;
  if (!products) return <Text tone="muted">{t('loading')}</Text>;

  const chosen = products.find(({ planId }) => planId === chosenId) ?? products[0];
  const isBuying = status === 'buying';

  async function buy() {
    setStatus('buying');
    const outcome = await dispatch(buyPlan(entitlements, chosen.planId));
    setStatus(outcome);
    if (outcome === 'purchased') onBought();
  }

  return (
    <View style={styles.offer}>
      <View role="radiogroup" aria-label={t('choose')}>
        {products.map((product) => (
          <PlanRow
            key={product.planId}
            {...product}
            isChosen={product === chosen}
            isDisabled={isBuying}
            onPress={() => setChosenId(product.planId)}
          />
        ))}
      </View>
      <Button kind="primary" title={t(chosen.trial ? 'startTrial' : 'buy')} isDisabled={isBuying} onPress={buy} />
      {status === 'failed' && <Notice isError icon="warning-outline" message={t('failed')} />}
      <Text variant="small" tone="muted">
        {wordTerms(t, chosen)}
      </Text>
    </View>
  );
}

function wordTerms(t, { planId, price, trial }) {
  const cost = t(`plans.${planId}.cost`, { price });
  if (!productOf(planId).isSubscription) return t('terms.once', { price });
  const charge = trial
    ? t('terms.trial', { trial: t(`trial.${trial.unit}`, { count: trial.count }), cost })
    : t('terms.paid', { cost });
  return `${charge} ${t('terms.renewal')}`;
}

const styles = StyleSheet.create({ offer: { gap: SPACE.md } });
