import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RadioCard from '../../../components/form/RadioCard';
import SearchField from '../../../components/form/SearchField';
import { VEHICLE_ICONS } from '../../../components/iconNames';
import NoMatchesView from '../../../components/NoMatchesView';
import Notice from '../../../components/Notice';
import QueryFallback from '../../../components/QueryFallback';
import ScreenList from '../../../components/ScreenList';
import SectionLabel from '../../../components/SectionLabel';
import StateView from '../../../components/StateView';
import WriteButton from '../../../components/WriteButton';
import { useVehicleChoicesQuery } from '../../../hooks/useVehicles';
import { spacing } from '../../../theme';
import { formatVehicleSummary, searchVehicles, sortVehicleChoices } from '../../../utils/vehicles';
import StepFrame, { ContinueAction, StepHeading } from './StepFrame';

const SEARCH_MIN_VEHICLE_COUNT = 4;

export default function VehicleStep({ wizard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = wizard;
  const vehiclesQuery = useVehicleChoicesQuery(draft.id);
  const [searchText, setSearchText] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);

  const vehicles = sortVehicleChoices(vehiclesQuery.data ?? [], draft.vehicleId);
  const matches = searchVehicles(vehicles, searchText);
  const selectedVehicle = vehicles.find((vehicle) => vehicle.id === wizard.values.vehicleId);
  const blockingMessage = selectedVehicle ? selectedVehicle.unavailableReason : t('wizard.required.vehicleId');
  const dropsDocuments =
    selectedVehicle && selectedVehicle.id !== draft.vehicleId && draft.vehicleId && draft.documents.length > 0;

  function saveVehicleChoice() {
    setHasAttempted(true);
    if (!blockingMessage) wizard.saveStep({ vehicleId: selectedVehicle.id });
  }

  function renderVehicle(vehicle, index) {
    const isFirstUnavailable = Boolean(vehicle.unavailableReason) && !matches[index - 1]?.unavailableReason;
    return (
      <View style={styles.choice}>
        {isFirstUnavailable && <SectionLabel title={t('wizard.vehicle.unavailable')} />}
        <RadioCard
          icon={VEHICLE_ICONS[vehicle.type]}
          title={vehicle.registration}
          subtitle={vehicle.unavailableReason ?? formatVehicleSummary(vehicle, t)}
          isSelected={vehicle === selectedVehicle && !vehicle.unavailableReason}
          isLocked={Boolean(vehicle.unavailableReason)}
          onPress={() => wizard.changeValues({ vehicleId: vehicle.id })}
        />
      </View>
    );
  }

  function renderEmptyState() {
    if (!vehiclesQuery.data) return <QueryFallback query={vehiclesQuery} />;
    if (searchText) return <NoMatchesView />;
    return (
      <StateView icon="truck-outline" title={t('vehicles.emptyTitle')} message={t('wizard.vehicle.emptyMessage')} />
    );
  }

  const header = (
    <>
      <StepHeading
        title={t('wizard.vehicle.title')}
        subtitle={t(draft.kind === 'renewal' ? 'wizard.vehicle.renewalSubtitle' : 'wizard.vehicle.subtitle', {
          permit: t(`permitTypes.${draft.permitType}.permit`),
          countryName: draft.countryName,
        })}
      />
      {vehicles.length >= SEARCH_MIN_VEHICLE_COUNT && (
        <SearchField placeholder={t('vehicles.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <WriteButton
        isCompact
        title={t('vehicles.add')}
        icon="add"
        variant="secondary"
        onPress={() => navigation.navigate('VehicleForm', { draftId: draft.id })}
      />
    </>
  );

  const footer = (
    <>
      {dropsDocuments ? <Notice tone="warning" message={t('wizard.vehicle.dropsDocuments')} /> : null}
      <ContinueAction wizard={wizard} message={hasAttempted && blockingMessage} onContinue={saveVehicleChoice} />
    </>
  );

  return (
    <StepFrame hasList wizard={wizard} footer={footer}>
      <ScreenList data={matches} renderRow={renderVehicle} header={header} emptyState={renderEmptyState()} />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.medium },
});
