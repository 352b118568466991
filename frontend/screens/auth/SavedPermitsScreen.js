import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../components/form/SearchField';
import NoMatchesView from '../../components/NoMatchesView';
import Notice from '../../components/Notice';
import PermitListItem from '../../components/permits/PermitListItem';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import { useAgencyDate } from '../../hooks/useAgencyDate';
import { useCurrentPermitsQuery, usePastPermitsQuery } from '../../hooks/usePermits';
import { searchPermits, selectActivePermits, selectInactivePermits } from '../../utils/permits';

/** The permits that stay on the phone after the server has ended the session. */
export default function SavedPermitsScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const { data: currentPermits = [], dataUpdatedAt } = useCurrentPermitsQuery();
  const { data: pastPermits = [] } = usePastPermitsQuery();
  const [searchText, setSearchText] = useState('');
  const permits = [
    ...selectActivePermits(currentPermits, today),
    ...selectInactivePermits(currentPermits, pastPermits, today),
  ];

  const header = (
    <>
      <Notice message={t('savedPermits.note')} />
      <SearchField placeholder={t('home.search')} value={searchText} onChangeText={setSearchText} />
    </>
  );

  return (
    <Screen hasList title={t('savedPermits.title')} updatedAt={dataUpdatedAt} onBack={() => navigation.goBack()}>
      <ScreenList
        data={searchPermits(permits, searchText)}
        renderRow={(permit) => <PermitListItem isReadOnly permit={permit} today={today} />}
        header={header}
        emptyState={<NoMatchesView />}
      />
    </Screen>
  );
}
