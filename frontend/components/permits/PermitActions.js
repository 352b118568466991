import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useSharePermitMutation, useSurrenderPermitMutation } from '../../hooks/usePermits';
import { colors } from '../../theme';
import { isPermitActive } from '../../utils/permits';
import ApplyAgainButton from '../applications/ApplyAgainButton';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ConfirmationSheet from '../ConfirmationSheet';
import TextButton from '../TextButton';
import WriteButton from '../WriteButton';

function SurrenderSheet({ permit, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const surrenderMutation = useSurrenderPermitMutation();

  function handleSuccess() {
    showSuccess(t('surrender.done'));
    onClose();
  }

  return (
    <ConfirmationSheet
      isDestructive
      icon="ban-outline"
      title={t('surrender.title')}
      message={t('surrender.message', { registration: permit.registration })}
      confirmTitle={t('surrender.confirm')}
      mutation={surrenderMutation}
      onConfirm={() => surrenderMutation.mutate(permit.id, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export default function PermitActions({ permit, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useFeedback();
  const shareMutation = useSharePermitMutation();
  const [isSurrendering, setIsSurrendering] = useState(false);
  const isActive = isPermitActive(permit, today);

  return (
    <>
      {!isActive && !permit.isRenewed && <ApplyAgainButton applicationId={permit.applicationId} variant="light" />}
      <ButtonRow>
        {isActive && (
          <WriteButton
            isCompact
            title={t('permitActions.share')}
            icon="share-outline"
            variant="dark"
            isLoading={shareMutation.isPending}
            onPress={() => shareMutation.mutate(permit, { onError: showError })}
          />
        )}
        <Button
          isCompact
          title={t('permitActions.openApplication')}
          icon="document-text-outline"
          variant="dark"
          onPress={() =>
            navigation.navigate('ApplicationDetail', { applicationId: permit.applicationId }, { pop: true })
          }
        />
      </ButtonRow>
      {isActive && (
        <TextButton title={t('surrender.open')} color={colors.onInverseMuted} onPress={() => setIsSurrendering(true)} />
      )}
      {isSurrendering && <SurrenderSheet permit={permit} onClose={() => setIsSurrendering(false)} />}
    </>
  );
}
