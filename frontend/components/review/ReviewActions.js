import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useQueueQuery } from '../../hooks/useReview';
import { isPermitActive } from '../../utils/permits';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import WriteButton from '../WriteButton';
import DecisionSheet from './DecisionSheet';

function NextApplicationButton({ currentApplicationId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueQuery = useQueueQuery({ status: 'under_review' });
  const nextApplication = queueQuery.data?.find((application) => application.id !== currentApplicationId);

  if (!nextApplication && !queueQuery.isLoading)
    return <Button title={t('review.backToQueue')} onPress={() => navigation.popToTop()} />;
  return (
    <Button
      title={t('review.nextApplication')}
      icon="arrow-forward"
      isLoading={queueQuery.isLoading}
      onPress={() => navigation.replace('Review', { applicationId: nextApplication.id })}
    />
  );
}

export default function ReviewActions({ application }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const [openSheet, setOpenSheet] = useState(null);
  // Held here, so that closing a sheet to look at a document keeps what was typed.
  const [textByDecision, setTextByDecision] = useState({});
  const isRevocable = application.permit && isPermitActive(application.permit, today);

  function renderDecisionButton(decision, buttonProps) {
    return (
      <WriteButton
        title={t(`decisions.${decision}.open`)}
        onPress={() => setOpenSheet({ decision, application })}
        {...buttonProps}
      />
    );
  }

  function handleDecided() {
    setOpenSheet(null);
    setTextByDecision({});
  }

  return (
    <>
      {application.status === 'under_review' ? (
        <>
          <ButtonRow>
            {renderDecisionButton('requestInfo', { variant: 'secondary', isCompact: true })}
            {renderDecisionButton('reject', { variant: 'secondaryDanger', isCompact: true })}
          </ButtonRow>
          {renderDecisionButton('approve', { icon: 'checkmark' })}
        </>
      ) : (
        <>
          {isRevocable && renderDecisionButton('revoke', { variant: 'secondaryDanger', isCompact: true })}
          <NextApplicationButton currentApplicationId={application.id} />
        </>
      )}
      {openSheet && (
        <DecisionSheet
          {...openSheet}
          text={textByDecision[openSheet.decision] ?? ''}
          onChangeText={(text) => setTextByDecision({ ...textByDecision, [openSheet.decision]: text })}
          onDecided={handleDecided}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
