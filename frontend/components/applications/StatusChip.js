import { useTranslation } from 'react-i18next';

import Chip from '../Chip';

const APPEARANCES = {
  draft: { tone: 'neutral', icon: 'create' },
  awaiting_payment: { tone: 'warning', icon: 'time' },
  under_review: { tone: 'info', icon: 'eye' },
  info_requested: { tone: 'warning', icon: 'alert-circle' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
};

export default function StatusChip({ status, hasIcon = true }) {
  const { t } = useTranslation();
  const { tone, icon } = APPEARANCES[status];
  return <Chip tone={tone} icon={hasIcon && icon} title={t(`statuses.${status}`)} />;
}
