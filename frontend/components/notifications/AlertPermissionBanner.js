import { useTranslation } from 'react-i18next';

import { useAlertPermission } from '../../hooks/useAlertPermission';
import Notice from '../Notice';

export default function AlertPermissionBanner() {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useAlertPermission();
  const actions = {
    denied: { title: t('common.openSettings'), onPress: () => openSettings() },
    undetermined: { title: t('inbox.turnOnAlerts'), onPress: () => requestPermission() },
  };

  if (!actions[status]) return null;
  return (
    <Notice tone="warning" icon="notifications-off-outline" message={t('inbox.alertsOff')} action={actions[status]} />
  );
}
