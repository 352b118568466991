import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useApplyAgainMutation } from '../../hooks/useApplications';
import { useFeedback } from '../../hooks/useFeedback';
import { getApplicationRoute } from '../../utils/applications';
import WriteButton from '../WriteButton';

export default function ApplyAgainButton({ applicationId, variant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const applyAgainMutation = useApplyAgainMutation();

  function startDraft() {
    applyAgainMutation.mutate(applicationId, {
      onSuccess: (application) => navigation.replace(...getApplicationRoute(application)),
      onError: showError,
    });
  }

  return (
    <WriteButton
      title={t('application.applyAgain')}
      variant={variant}
      isLoading={applyAgainMutation.isPending}
      onPress={startDraft}
    />
  );
}
