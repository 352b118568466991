import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResubmitApplicationMutation } from '../../hooks/useApplications';
import { useDocumentUploads } from '../../hooks/useDocuments';
import { useFeedback } from '../../hooks/useFeedback';
import { getFieldMessages } from '../../utils/errors';
import { describeUnfinishedUploads } from '../../utils/uploads';
import ErrorNotice from '../ErrorNotice';
import WriteButton from '../WriteButton';

export default function ResubmitAction({ applicationId, onResubmitted }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const resubmitMutation = useResubmitApplicationMutation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const uploadMessage = describeUnfinishedUploads(useDocumentUploads(applicationId).uploads, t);
  const [fieldMessage] = Object.values(getFieldMessages(resubmitMutation.error));

  function handleSuccess() {
    showSuccess(t('application.resubmitted'));
    onResubmitted?.();
  }

  function resubmitApplication() {
    setHasAttempted(true);
    if (!uploadMessage) resubmitMutation.mutate(applicationId, { onSuccess: handleSuccess });
  }

  return (
    <>
      <ErrorNotice
        error={resubmitMutation.error}
        message={(hasAttempted && uploadMessage) || fieldMessage}
        onRetry={resubmitApplication}
      />
      <WriteButton
        title={t('application.resubmit')}
        isLoading={resubmitMutation.isPending}
        onPress={resubmitApplication}
      />
    </>
  );
}
