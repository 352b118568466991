import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useRenewPermitMutation } from '../../hooks/usePermits';
import { getApplicationRoute } from '../../utils/applications';
import WriteButton from '../WriteButton';

export default function RenewButton({ permit, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const renewMutation = useRenewPermitMutation();

  // The server returns the renewal that is already open, if there is one.
  function openRenewal() {
    renewMutation.mutate(permit.id, {
      onSuccess: (application) => navigation.navigate(...getApplicationRoute(application)),
      onError: showError,
    });
  }

  return (
    <WriteButton
      title={t(permit.renewalApplicationId ? 'permitActions.openRenewal' : 'permitActions.renew')}
      variant="light"
      isCompact={isCompact}
      isLoading={renewMutation.isPending}
      onPress={openRenewal}
    />
  );
}
