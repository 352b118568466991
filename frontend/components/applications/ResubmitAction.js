import { useTranslation } from 'react-i18next';

import { useResubmitApplicationMutation } from '../../hooks/useApplications';
import { useFeedback } from '../../hooks/useFeedback';
import { getFieldMessages } from '../../utils/errors';
import ErrorNotice from '../ErrorNotice';
import WriteButton from '../WriteButton';

export default function ResubmitAction({ applicationId, isDisabled, onResubmitted }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const resubmitMutation = useResubmitApplicationMutation();
  const [fieldMessage] = Object.values(getFieldMessages(resubmitMutation.error));

  function handleSuccess() {
    showSuccess(t('application.resubmitted'));
    onResubmitted?.();
  }

  function resubmitApplication() {
    resubmitMutation.mutate(applicationId, { onSuccess: handleSuccess });
  }

  return (
    <>
      <ErrorNotice error={resubmitMutation.error} message={fieldMessage} onRetry={resubmitApplication} />
      <WriteButton
        title={t('application.resubmit')}
        isDisabled={isDisabled}
        isLoading={resubmitMutation.isPending}
        onPress={resubmitApplication}
      />
    </>
  );
}
