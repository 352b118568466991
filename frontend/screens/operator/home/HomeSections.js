import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ApplicationRow from '../../../components/applications/ApplicationRow';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionLabel from '../../../components/SectionLabel';
import { useConnectivity } from '../../../hooks/useConnectivity';
import { isActionable, selectActionableApplications } from '../../../utils/applications';

// Two rows leave the first permit card on a small phone's first screen.
const MAX_ACTIONABLE_ROW_COUNT = 2;
const MAX_RECENT_ROW_COUNT = 5;

function ApplicationSection({ title, applications, maxRowCount, seeAllTitle }) {
  const navigation = useNavigation();
  if (applications.length === 0) return null;

  const seeAllAction = { title: seeAllTitle, onPress: () => navigation.navigate('ApplicationList') };
  return (
    <>
      <SectionLabel title={title} action={applications.length > maxRowCount && seeAllAction} />
      <RowGroup>
        {applications.slice(0, maxRowCount).map((application) => (
          <ApplicationRow key={application.id} application={application} />
        ))}
      </RowGroup>
    </>
  );
}

export function ActionableApplications({ applications }) {
  const { t } = useTranslation();
  const actionableApplications = selectActionableApplications(applications);

  return (
    <ApplicationSection
      title={t('home.needsAction')}
      applications={actionableApplications}
      maxRowCount={MAX_ACTIONABLE_ROW_COUNT}
      seeAllTitle={t('home.seeAllCount', { total: actionableApplications.length })}
    />
  );
}

export function RecentApplications({ applications, query }) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();

  return (
    <>
      {!query.data && !isOffline && <ErrorNotice error={query.error} onRetry={() => query.refetch()} />}
      <ApplicationSection
        title={t('home.applications')}
        applications={applications.filter((application) => !isActionable(application))}
        maxRowCount={MAX_RECENT_ROW_COUNT}
        seeAllTitle={t('home.seeAll')}
      />
    </>
  );
}

export function PastPermitsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        hasChevron
        leading={<IconTile icon="archive-outline" />}
        title={t('pastPermits.title')}
        subtitle={t('pastPermits.hint')}
        onPress={() => navigation.navigate('PastPermits')}
      />
    </Card>
  );
}

export function ListShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        isCompact
        title={t('home.applications')}
        icon="documents-outline"
        variant="secondary"
        onPress={() => navigation.navigate('ApplicationList')}
      />
      <Button
        isCompact
        title={t('pastPermits.title')}
        icon="archive-outline"
        variant="secondary"
        onPress={() => navigation.navigate('PastPermits')}
      />
    </ButtonRow>
  );
}
