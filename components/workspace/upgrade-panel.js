import { useTranslation } from 'react-i18next';
import { openUpgrade } from '../data/use-plan';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { StandingNotice } from '../upgrade/standing-notice';

export function UpgradePanel({ isLapsed }) {
  const { t } = useTranslation('workspace');
  const text = isLapsed ? 'lapsed' : 'locked';
  return (
    <>
      <StandingNotice />
      <EmptyState title={t(`${text}.title`)} message={t(`${text}.message`)}>
        <Button kind="primary" icon="lock-closed" title={t('common:upgrade')} onPress={openUpgrade} />
      </EmptyState>
    </>
  );
}
