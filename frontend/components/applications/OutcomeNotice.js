import { useTranslation } from 'react-i18next';

import Notice from '../Notice';

/** The reason for a rejection or a revocation. */
export default function OutcomeNotice({ application }) {
  const { t } = useTranslation();

  if (application.status === 'rejected') {
    return (
      <Notice
        tone="error"
        icon="close-circle-outline"
        title={t('application.rejectionReason')}
        message={application.decisionReason}
      />
    );
  }
  if (application.permit?.status === 'revoked') {
    return (
      <Notice
        tone="error"
        icon="ban-outline"
        title={t('application.permitRevoked')}
        message={application.permit.revocationReason}
      />
    );
  }
  return null;
}
