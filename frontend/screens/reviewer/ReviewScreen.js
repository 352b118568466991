import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import ApplicationFacts from '../../components/applications/ApplicationFacts';
import ApplicationHeading from '../../components/applications/ApplicationHeading';
import MessageThread from '../../components/applications/MessageThread';
import OutcomeNotice from '../../components/applications/OutcomeNotice';
import RequestCard from '../../components/applications/RequestCard';
import Timeline from '../../components/applications/Timeline';
import UnreadMessageNotice from '../../components/applications/UnreadMessageNotice';
import DocumentList from '../../components/documents/DocumentList';
import FallbackScreen from '../../components/FallbackScreen';
import Notice from '../../components/Notice';
import ApplicantDetails from '../../components/review/ApplicantDetails';
import ReviewActions from '../../components/review/ReviewActions';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import { useApplicationQuery } from '../../hooks/useApplications';
import { isUndecided } from '../../utils/applications';

export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const applicationQuery = useApplicationQuery(route.params.applicationId);
  const scrollRef = useRef(null);
  const application = applicationQuery.data;
  if (!application) return <FallbackScreen title={t('review.title')} query={applicationQuery} />;

  const conflictLines = application.vinConflicts.map(({ recordType, businessName, registration }) =>
    t(`review.vinConflicts.${recordType}`, { businessName, registration }),
  );

  return (
    <Screen
      title={t('review.title')}
      updatedAt={applicationQuery.dataUpdatedAt}
      scrollRef={scrollRef}
      footer={<ReviewActions application={application} />}
      onBack={() => navigation.goBack()}
    >
      <ApplicationHeading application={application} />
      {conflictLines.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          title={t('review.vinConflictTitle')}
          message={conflictLines.join('\n')}
        />
      )}
      {isUndecided(application) && application.infoRequest ? (
        <RequestCard title={t('review.requestTitle')} text={application.infoRequest} />
      ) : null}
      <UnreadMessageNotice application={application} scrollRef={scrollRef} />
      <OutcomeNotice application={application} />
      <ApplicantDetails application={application} />
      <DocumentList documents={application.documents} />
      <SectionLabel title={t('application.title')} />
      <ApplicationFacts application={application} />
      <SectionLabel title={t('review.history')} />
      <Timeline application={application} />
      <MessageThread application={application} />
    </Screen>
  );
}
