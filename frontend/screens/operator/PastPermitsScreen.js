import { useTranslation } from 'react-i18next';

import InactivePermitRow from '../../components/permits/InactivePermitRow';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StateView from '../../components/StateView';
import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useCurrentPermitsQuery, usePastPermitsQuery } from '../../hooks/usePermits';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectInactivePermits } from '../../utils/permits';

export default function PastPermitsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const currentQuery = useCurrentPermitsQuery();
  const pastQuery = usePastPermitsQuery();
  const refreshProps = usePullToRefresh(currentQuery, pastQuery);

  const emptyState = pastQuery.data ? (
    <StateView icon="archive-outline" title={t('pastPermits.emptyTitle')} message={t('pastPermits.emptyMessage')} />
  ) : (
    <QueryFallback query={pastQuery} />
  );

  return (
    <Screen
      hasList
      title={t('pastPermits.title')}
      updatedAt={pastQuery.dataUpdatedAt}
      onBack={() => navigation.goBack()}
    >
      <ScreenList
        isGrouped
        data={selectInactivePermits(currentQuery.data ?? [], pastQuery.data ?? [], today)}
        renderRow={(permit) => (
          <InactivePermitRow
            permit={permit}
            today={today}
            onPress={() => navigation.navigate('PermitDisplay', { permitId: permit.id })}
          />
        )}
        pagedQuery={pastQuery}
        emptyState={emptyState}
        {...refreshProps}
      />
    </Screen>
  );
}
