import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { entitlements } from '../../api/billing/index.js';
import { selectStanding } from '../../api/store/entitlement.js';
import { Link } from '../ui/link';
import { Notice } from '../ui/notice';

const ICONS = { pending: 'time-outline', suspended: 'pause-circle-outline', unconfirmed: 'cloud-offline-outline' };

/** Tells a writer who has bought Pro why they are on Free, and what brings Pro. */
export function StandingNotice() {
  const { t } = useTranslation('upgrade');
  const standing = useSelector(selectStanding);
  if (!ICONS[standing]) return null;
  return (
    <View>
      <Notice icon={ICONS[standing]} message={t(`standings.${standing}`)} />
      {standing === 'suspended' && <ManageLink />}
    </View>
  );
}

export function ManageLink() {
  const { t } = useTranslation('upgrade');
  return entitlements.manageUrl ? <Link title={t('manage')} url={entitlements.manageUrl} /> : null;
}
