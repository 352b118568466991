import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import ChoiceGroup from '../../components/form/ChoiceGroup';
import SearchField from '../../components/form/SearchField';
import QueryFallback from '../../components/QueryFallback';
import QueueRow, { QueueHeaderRow } from '../../components/review/QueueRow';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StateView from '../../components/StateView';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useQueueCountsQuery, useQueueQuery } from '../../hooks/useReview';

const ALL_STATUSES = 'all';
const STATUS_FILTERS = [
  'under_review',
  'info_requested',
  'approved',
  'rejected',
  'awaiting_payment',
  'cancelled',
  ALL_STATUSES,
];
const MIN_AGE_DAYS_FILTERS = [0, 1, 3, 7];
const SEARCH_DELAY_MS = 300;
const AGE_UPDATE_INTERVAL_MS = 60 * 1000;
const HEADER_ROW = { id: 'header' };

function buildStatusOptions(counts, t) {
  const countByStatus = { under_review: counts?.underReview, info_requested: counts?.infoRequested };
  return STATUS_FILTERS.map((status) => ({
    value: status,
    title:
      status === ALL_STATUSES
        ? t('queue.allStatuses')
        : `${t(`statuses.${status}`)} ${countByStatus[status] ?? ''}`.trim(),
  }));
}

export default function QueueScreen({ navigation }) {
  const { t } = useTranslation();
  const nowMs = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const [status, setStatus] = useState('under_review');
  const [minAgeDays, setMinAgeDays] = useState(0);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const queueQuery = useQueueQuery({ status: status === ALL_STATUSES ? undefined : status, minAgeDays, search });
  const countsQuery = useQueueCountsQuery();
  const refreshProps = usePullToRefresh(queueQuery, countsQuery);
  const applications = queueQuery.data ?? [];

  function renderRow(row) {
    if (row === HEADER_ROW) return <QueueHeaderRow />;
    return (
      <QueueRow
        application={row}
        nowMs={nowMs}
        onPress={() => navigation.navigate('Review', { applicationId: row.id })}
      />
    );
  }

  function renderEmptyState() {
    if (!queueQuery.data) return <QueryFallback query={queueQuery} />;
    if (status === 'under_review' && !minAgeDays && !search) {
      return (
        <StateView
          icon="checkmark-done-outline"
          tone="success"
          title={t('queue.emptyTitle')}
          message={t('queue.emptyMessage')}
        />
      );
    }
    return (
      <StateView icon="search-outline" tone="neutral" title={t('search.noMatches')} message={t('queue.noMatchesHint')}>
        {search !== '' && status !== ALL_STATUSES && (
          <Button title={t('queue.searchAllStatuses')} variant="secondary" onPress={() => setStatus(ALL_STATUSES)} />
        )}
      </StateView>
    );
  }

  const filters = (
    <>
      <SearchField placeholder={t('queue.search')} value={searchText} onChangeText={setSearchText} />
      <ChoiceGroup
        isScrollable
        label={t('queue.columns.status')}
        options={buildStatusOptions(countsQuery.data, t)}
        value={status}
        onChange={setStatus}
      />
      <ChoiceGroup
        isScrollable
        label={t('queue.columns.age')}
        options={MIN_AGE_DAYS_FILTERS.map((dayCount) => ({
          value: dayCount,
          title: t('queue.minAge', { count: dayCount }),
        }))}
        value={minAgeDays}
        onChange={setMinAgeDays}
      />
    </>
  );

  return (
    <Screen isTab hasList title={t('queue.title')} updatedAt={queueQuery.dataUpdatedAt}>
      <ScreenList
        isGrouped
        data={applications.length > 0 ? [HEADER_ROW, ...applications] : []}
        renderRow={renderRow}
        header={filters}
        emptyState={renderEmptyState()}
        pagedQuery={queueQuery}
        {...refreshProps}
      />
    </Screen>
  );
}
