import { useTranslation } from 'react-i18next';

import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentPermitsQuery } from '../../hooks/usePermits';
import { useRequestDeletionMutation } from '../../hooks/useProfile';
import { selectActivePermits } from '../../utils/permits';
import ConfirmationSheet from '../ConfirmationSheet';

export default function DeletionRequestSheet({ onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const today = useAgencyDate();
  const deletionMutation = useRequestDeletionMutation();
  const activePermitCount = selectActivePermits(useCurrentPermitsQuery().data ?? [], today).length;

  function handleSuccess() {
    showSuccess(t('deletion.sent'));
    onClose();
  }

  return (
    <ConfirmationSheet
      isDestructive
      icon="trash-outline"
      title={t('deletion.title')}
      message={t('deletion.message', { count: activePermitCount })}
      confirmTitle={t('deletion.confirm')}
      mutation={deletionMutation}
      onConfirm={() => deletionMutation.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}
