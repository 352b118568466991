import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import ApplicationFacts from '../../components/applications/ApplicationFacts';
import ApplicationHeading from '../../components/applications/ApplicationHeading';
import ApplyAgainButton from '../../components/applications/ApplyAgainButton';
import MessageThread from '../../components/applications/MessageThread';
import OutcomeNotice from '../../components/applications/OutcomeNotice';
import RequestCard from '../../components/applications/RequestCard';
import ResubmitAction from '../../components/applications/ResubmitAction';
import Timeline from '../../components/applications/Timeline';
import UnreadMessageNotice from '../../components/applications/UnreadMessageNotice';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import DocumentList from '../../components/documents/DocumentList';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import WriteButton from '../../components/WriteButton';
import { useApplicationQuery, useCancelApplicationMutation } from '../../hooks/useApplications';
import { formatCurrency } from '../../utils/formatting';

function UnpaidActions({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelMutation = useCancelApplicationMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const hasFailedPayment = application.payments[0]?.status === 'failed';

  return (
    <>
      <WriteButton
        title={t(hasFailedPayment ? 'application.retryPayment' : 'application.pay', {
          amount: formatCurrency(application.feeCents),
        })}
        onPress={() => navigation.navigate('Payment', { applicationId: application.id, shouldStart: true })}
      />
      <WriteButton
        isCompact
        title={t('application.cancel')}
        variant="secondaryDanger"
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <ConfirmationSheet
          isDestructive
          icon="close-circle-outline"
          title={t('application.cancelTitle')}
          message={t('application.cancelMessage')}
          confirmTitle={t('application.cancel')}
          cancelTitle={t('application.keep')}
          mutation={cancelMutation}
          onConfirm={() => cancelMutation.mutate(application.id, { onSuccess: () => setIsCancelling(false) })}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}

export default function ApplicationDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const applicationQuery = useApplicationQuery(applicationId);
  const scrollRef = useRef(null);
  const messageInputRef = useRef(null);
  const application = applicationQuery.data;
  // The cached copy is still a draft when another phone submitted the application.
  const isOutdatedDraft = application?.status === 'draft';
  const { refetch } = applicationQuery;
  useEffect(() => {
    if (isOutdatedDraft) refetch();
  }, [isOutdatedDraft, refetch]);

  if (!application || isOutdatedDraft)
    return <FallbackScreen title={t('application.title')} query={applicationQuery} />;

  const footerByStatus = {
    awaiting_payment: <UnpaidActions application={application} />,
    info_requested: <ResubmitAction applicationId={applicationId} />,
    approved: (
      <Button
        title={t('application.showPermit')}
        icon="qr-code-outline"
        onPress={() => navigation.navigate('PermitDisplay', { permitId: application.permitId }, { pop: true })}
      />
    ),
    rejected: <ApplyAgainButton applicationId={applicationId} />,
    cancelled: <ApplyAgainButton applicationId={applicationId} />,
  };

  return (
    <Screen
      title={t('application.title')}
      updatedAt={applicationQuery.dataUpdatedAt}
      scrollRef={scrollRef}
      footer={footerByStatus[application.status]}
      onBack={() => navigation.goBack()}
    >
      <ApplicationHeading application={application} />
      {application.status === 'info_requested' && (
        <RequestCard title={t('application.requestTitle')} text={application.infoRequest}>
          <ButtonRow>
            <WriteButton
              isCompact
              title={t('application.upload')}
              icon="cloud-upload-outline"
              onPress={() => navigation.navigate('Corrections', { applicationId })}
            />
            <WriteButton
              isCompact
              title={t('application.reply')}
              icon="chatbubble-outline"
              variant="secondary"
              onPress={() => messageInputRef.current.focus()}
            />
          </ButtonRow>
          <WriteButton
            isCompact
            title={t('application.correctDetails')}
            icon="create-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Corrections', { applicationId })}
          />
        </RequestCard>
      )}
      <UnreadMessageNotice application={application} scrollRef={scrollRef} />
      <OutcomeNotice application={application} />
      <Timeline application={application} />
      <ApplicationFacts application={application} />
      <DocumentList documents={application.documents} />
      <MessageThread application={application} inputRef={messageInputRef} />
    </Screen>
  );
}
