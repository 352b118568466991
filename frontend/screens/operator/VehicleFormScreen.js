import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ConfirmationSheet from '../../components/ConfirmationSheet';
import ErrorNotice from '../../components/ErrorNotice';
import FallbackScreen from '../../components/FallbackScreen';
import DiscardChangesGuard from '../../components/form/DiscardChangesGuard';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScanDiscCard from '../../components/vehicles/ScanDiscCard';
import VehicleFields from '../../components/vehicles/VehicleFields';
import WriteButton from '../../components/WriteButton';
import { useDraftEdits } from '../../hooks/useDraftEdits';
import { useFeedback } from '../../hooks/useFeedback';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useDeleteVehicleMutation, useSaveVehicleMutation, useVehiclesQuery } from '../../hooks/useVehicles';
import { getFormLevelError } from '../../utils/errors';
import { formatInteger } from '../../utils/formatting';
import { showFieldErrors } from '../../utils/forms';
import { normalizeVin, parseInteger, parseKilograms } from '../../utils/vehicles';

const EMPTY_VALUES = { registration: '', vin: '', make: '', type: '', gvmKg: '', seats: '' };

function toFormValues({ registration, vin, make, type, gvmKg, seats }) {
  return { registration, vin, make, type, gvmKg: formatInteger(gvmKg), seats: String(seats) };
}

function toRequestBody(values) {
  return {
    ...values,
    vin: normalizeVin(values.vin),
    gvmKg: parseKilograms(values.gvmKg),
    seats: parseInteger(values.seats),
  };
}

function VehicleForm({ vehicleId, vehicle, draftId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const form = useForm({ mode: 'onTouched', defaultValues: vehicle ? toFormValues(vehicle) : EMPTY_VALUES });
  const saveMutation = useSaveVehicleMutation(vehicleId);
  const deleteMutation = useDeleteVehicleMutation();
  const draftEdits = useDraftEdits(draftId ?? 'new');
  const [isDeleting, setIsDeleting] = useState(false);
  const isDone = saveMutation.isSuccess || deleteMutation.isSuccess;
  useGoBackWhen(isDone);

  function handleSaved(savedVehicle) {
    showSuccess(t('vehicleForm.saved'));
    // A vehicle added from the wizard becomes that draft's choice.
    if (draftId) draftEdits.updateEdits({ vehicleId: savedVehicle.id });
  }

  const saveVehicle = form.handleSubmit((values) => {
    saveMutation.mutate(toRequestBody(values), {
      onSuccess: handleSaved,
      onError: (error) => showFieldErrors(form, error),
    });
  });

  const footer = (
    <>
      <ErrorNotice error={getFormLevelError(saveMutation.error, Object.keys(EMPTY_VALUES))} onRetry={saveVehicle} />
      <WriteButton title={t('vehicleForm.save')} isLoading={saveMutation.isPending} onPress={saveVehicle} />
    </>
  );

  return (
    <Screen
      isForm
      title={t(vehicleId ? 'vehicleForm.editTitle' : 'vehicleForm.addTitle')}
      action={
        vehicleId && (
          <IconButton icon="trash-outline" label={t('vehicleForm.delete')} onPress={() => setIsDeleting(true)} />
        )
      }
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      {!vehicleId && <ScanDiscCard form={form} />}
      {vehicle?.activePermitCount > 0 && <Notice message={t('vehicleForm.permitNote')} />}
      <VehicleFields form={form} />
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isDone} />
      {isDeleting && !isDone && (
        <ConfirmationSheet
          isDestructive
          icon="trash-outline"
          title={t('vehicleForm.deleteTitle', { registration: form.formState.defaultValues.registration })}
          message={t('vehicleForm.deleteMessage')}
          confirmTitle={t('vehicleForm.delete')}
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate(vehicleId, { onSuccess: () => showSuccess(t('vehicleForm.deleted')) })}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export default function VehicleFormScreen({ route }) {
  const { t } = useTranslation();
  const { vehicleId, draftId } = route.params ?? {};
  const vehiclesQuery = useVehiclesQuery();

  if (vehicleId && !vehiclesQuery.data)
    return <FallbackScreen title={t('vehicleForm.editTitle')} query={vehiclesQuery} />;
  return (
    <VehicleForm
      vehicleId={vehicleId}
      vehicle={vehiclesQuery.data?.find(({ id }) => id === vehicleId)}
      draftId={draftId}
    />
  );
}
