import { useTranslation } from 'react-i18next';

import ApplicationRow from '../../components/applications/ApplicationRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StateView from '../../components/StateView';
import { useCurrentApplicationsQuery, usePastApplicationsQuery } from '../../hooks/useApplications';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isActionable, mergeApplicationLists, selectActionableApplications } from '../../utils/applications';

export default function ApplicationListScreen({ navigation }) {
  const { t } = useTranslation();
  const currentQuery = useCurrentApplicationsQuery();
  const pastQuery = usePastApplicationsQuery();
  const refreshProps = usePullToRefresh(currentQuery, pastQuery);
  const applications = mergeApplicationLists(currentQuery.data, pastQuery.data);
  const queryWithoutData = [currentQuery, pastQuery].find((query) => !query.data);

  const emptyState = queryWithoutData ? (
    <QueryFallback query={{ ...queryWithoutData, refetch: refreshProps.onRefresh }} />
  ) : (
    <StateView
      icon="documents-outline"
      title={t('applicationList.emptyTitle')}
      message={t('applicationList.emptyMessage')}
    />
  );

  return (
    <Screen
      hasList
      title={t('home.applications')}
      updatedAt={currentQuery.dataUpdatedAt}
      onBack={() => navigation.goBack()}
    >
      <ScreenList
        isGrouped
        data={[
          ...selectActionableApplications(applications),
          ...applications.filter((application) => !isActionable(application)),
        ]}
        renderRow={(application) => <ApplicationRow application={application} />}
        pagedQuery={pastQuery}
        emptyState={emptyState}
        {...refreshProps}
      />
    </Screen>
  );
}
