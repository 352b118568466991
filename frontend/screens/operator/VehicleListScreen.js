import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SearchField from '../../components/form/SearchField';
import IconButton from '../../components/IconButton';
import NoMatchesView from '../../components/NoMatchesView';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import StateView from '../../components/StateView';
import VehicleCard from '../../components/vehicles/VehicleCard';
import WriteButton from '../../components/WriteButton';
import { useConnectivity } from '../../hooks/useConnectivity';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useVehiclesQuery } from '../../hooks/useVehicles';
import { searchVehicles } from '../../utils/vehicles';

export default function VehicleListScreen({ navigation }) {
  const { t } = useTranslation();
  const { isOffline } = useConnectivity();
  const vehiclesQuery = useVehiclesQuery();
  const refreshProps = usePullToRefresh(vehiclesQuery);
  const [searchText, setSearchText] = useState('');
  const vehicles = vehiclesQuery.data ?? [];
  const hasVehicles = vehicles.length > 0;

  function openNewVehicleForm() {
    navigation.navigate('VehicleForm');
  }

  function renderEmptyState() {
    if (!vehiclesQuery.data) return <QueryFallback query={vehiclesQuery} />;
    if (hasVehicles) return <NoMatchesView />;
    return (
      <StateView icon="truck-outline" title={t('vehicles.emptyTitle')} message={t('vehicles.emptyMessage')}>
        <WriteButton title={t('vehicles.add')} icon="add" onPress={openNewVehicleForm} />
      </StateView>
    );
  }

  return (
    <Screen
      isTab
      hasList
      title={t('vehicles.title')}
      updatedAt={vehiclesQuery.dataUpdatedAt}
      action={
        hasVehicles && (
          <IconButton
            icon="add"
            variant="primary"
            label={t('vehicles.add')}
            isDisabled={isOffline}
            onPress={openNewVehicleForm}
          />
        )
      }
    >
      <ScreenList
        data={searchVehicles(vehicles, searchText)}
        renderRow={(vehicle) => (
          <VehicleCard
            vehicle={vehicle}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
          />
        )}
        header={
          hasVehicles && (
            <SearchField placeholder={t('vehicles.search')} value={searchText} onChangeText={setSearchText} />
          )
        }
        emptyState={renderEmptyState()}
        {...refreshProps}
      />
    </Screen>
  );
}
