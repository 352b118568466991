import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import SearchField from '../../../components/form/SearchField';
import IconButton from '../../../components/IconButton';
import NoMatchesView from '../../../components/NoMatchesView';
import PermitListItem from '../../../components/permits/PermitListItem';
import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScreenList from '../../../components/ScreenList';
import StateView from '../../../components/StateView';
import WriteButton from '../../../components/WriteButton';
import { useAgencyDate } from '../../../hooks/useAgencyDate';
import { useCurrentApplicationsQuery, usePastApplicationsQuery } from '../../../hooks/useApplications';
import { useCurrentPermitsQuery, usePastPermitsQuery } from '../../../hooks/usePermits';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { mergeApplicationLists } from '../../../utils/applications';
import { searchPermits, selectActivePermits, selectInactivePermits } from '../../../utils/permits';
import FirstApplicationChecklist from './FirstApplicationChecklist';
import { ActionableApplications, ListShortcuts, PastPermitsLink, RecentApplications } from './HomeSections';

// With more cards than this, the sections below them are out of easy reach and get shortcuts at the top.
const MAX_CARD_COUNT_WITHOUT_SHORTCUTS = 3;
const FIRST_SCREEN_CARD_COUNT = 4;

export default function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const permitsQuery = useCurrentPermitsQuery();
  const pastPermitsQuery = usePastPermitsQuery();
  const applicationsQuery = useCurrentApplicationsQuery();
  const pastApplicationsQuery = usePastApplicationsQuery();
  const refreshProps = usePullToRefresh(permitsQuery, pastPermitsQuery, applicationsQuery, pastApplicationsQuery);
  // null while the search field is closed.
  const [searchText, setSearchText] = useState(null);
  const isSearching = searchText !== null;

  const activePermits = useMemo(() => selectActivePermits(permitsQuery.data ?? [], today), [permitsQuery.data, today]);
  const inactivePermits = selectInactivePermits(permitsQuery.data ?? [], pastPermitsQuery.data ?? [], today);
  const applications = mergeApplicationLists(applicationsQuery.data, pastApplicationsQuery.data);
  const hasPermits = activePermits.length + inactivePermits.length > 0;

  // Android's back button closes the search, as the header's button does.
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSearchText(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSearching]),
  );

  function renderEmptyState() {
    if (!permitsQuery.data) return <QueryFallback query={permitsQuery} />;
    if (isSearching) return <NoMatchesView />;
    if (hasPermits)
      return <StateView icon="wallet-outline" title={t('home.noActiveTitle')} message={t('home.noActiveMessage')} />;
    if (applications.length > 0)
      return <StateView icon="hourglass-outline" title={t('home.emptyTitle')} message={t('home.waitingMessage')} />;
    return (
      <StateView icon="wallet-outline" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
        <FirstApplicationChecklist />
      </StateView>
    );
  }

  const searchButton = hasPermits && (
    <IconButton
      icon={isSearching ? 'close' : 'search-outline'}
      label={t(isSearching ? 'home.closeSearch' : 'home.openSearch')}
      onPress={() => setSearchText(isSearching ? null : '')}
    />
  );

  const header = isSearching ? (
    <SearchField autoFocus placeholder={t('home.search')} value={searchText} onChangeText={setSearchText} />
  ) : (
    <>
      {activePermits.length > MAX_CARD_COUNT_WITHOUT_SHORTCUTS && <ListShortcuts />}
      <ActionableApplications applications={applications} />
    </>
  );

  // The sections wait for the cards above them, so that they do not jump down when those arrive.
  const sections = !isSearching && !permitsQuery.isLoading && (
    <>
      <RecentApplications applications={applications} query={applicationsQuery} />
      {inactivePermits.length > 0 && <PastPermitsLink />}
    </>
  );

  return (
    <Screen
      isTab
      hasList
      title={t('home.title')}
      action={searchButton}
      updatedAt={permitsQuery.dataUpdatedAt}
      footer={
        !isSearching && (
          <WriteButton title={t('home.newApplication')} icon="add" onPress={() => navigation.navigate('Wizard')} />
        )
      }
    >
      <ScreenList
        data={isSearching ? searchPermits([...activePermits, ...inactivePermits], searchText) : activePermits}
        renderRow={(permit) => <PermitListItem permit={permit} today={today} />}
        initialNumToRender={FIRST_SCREEN_CARD_COUNT}
        header={header}
        footer={sections}
        emptyState={renderEmptyState()}
        {...refreshProps}
      />
    </Screen>
  );
}
