import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useRevokePermitMutation } from '../../hooks/usePermits';
import { useApproveMutation, useRejectMutation, useRequestInfoMutation } from '../../hooks/useReview';
import { formatDate } from '../../utils/dateFormatting';
import { getFieldMessages, getFormLevelError } from '../../utils/errors';
import ConfirmationSheet from '../ConfirmationSheet';
import DetailRow from '../DetailRow';
import TextField from '../form/TextField';
import RowGroup from '../RowGroup';

const MAX_TEXT_LENGTH = 2000;

// `textFieldName` is the request field that carries the reviewer's text.
const DECISIONS = {
  approve: { icon: 'checkmark-circle-outline' },
  requestInfo: { textFieldName: 'text' },
  reject: { textFieldName: 'reason', isDestructive: true },
  revoke: { textFieldName: 'reason', isDestructive: true },
};

/**
 * Confirms one decision. `application` is the copy that the reviewer saw when the sheet opened, so its version makes
 * the server refuse the decision if a live update has changed the application since.
 */
export default function DecisionSheet({ decision, application, text, onChangeText, onDecided, onClose }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const mutations = {
    approve: useApproveMutation(),
    requestInfo: useRequestInfoMutation(),
    reject: useRejectMutation(),
    revoke: useRevokePermitMutation(),
  };
  const [hasAttempted, setHasAttempted] = useState(false);
  const mutation = mutations[decision];
  const { icon, textFieldName, isDestructive } = DECISIONS[decision];
  const isTextMissing = Boolean(textFieldName) && text.trim() === '';

  function handleSuccess() {
    showSuccess(t(`decisions.${decision}.done`));
    onDecided();
  }

  function sendDecision() {
    setHasAttempted(true);
    if (isTextMissing) return;
    const target =
      decision === 'revoke'
        ? { permitId: application.permitId }
        : { applicationId: application.id, expectedVersion: application.version };
    mutation.mutate(textFieldName ? { ...target, [textFieldName]: text.trim() } : target, { onSuccess: handleSuccess });
  }

  return (
    <ConfirmationSheet
      icon={icon}
      title={t(`decisions.${decision}.title`)}
      message={t(`decisions.${decision}.message`, { businessName: application.businessName })}
      confirmTitle={t(`decisions.${decision}.confirm`)}
      isDestructive={isDestructive}
      mutation={{ isPending: mutation.isPending, error: getFormLevelError(mutation.error, [textFieldName]) }}
      onConfirm={sendDecision}
      onClose={onClose}
    >
      {textFieldName ? (
        <TextField
          multiline
          label={t(`decisions.${decision}.label`)}
          value={text}
          maxLength={MAX_TEXT_LENGTH}
          error={
            hasAttempted && isTextMissing
              ? t(`decisions.${decision}.required`)
              : getFieldMessages(mutation.error)[textFieldName]
          }
          onChangeText={onChangeText}
        />
      ) : (
        <RowGroup>
          <DetailRow label={t('permit.vehicle')} value={application.registration} />
          <DetailRow label={t('permit.validFrom')} value={formatDate(application.proposedValidity.validFrom, t)} />
          <DetailRow label={t('permit.validTo')} value={formatDate(application.proposedValidity.validTo, t)} />
        </RowGroup>
      )}
    </ConfirmationSheet>
  );
}
