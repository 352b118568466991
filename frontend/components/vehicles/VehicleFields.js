import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import {
  normalizeVin,
  parseInteger,
  parseKilograms,
  suggestMakes,
  validateVin,
  VEHICLE_TYPES,
  VIN_LENGTH,
} from '../../utils/vehicles';
import ChoiceGroup from '../form/ChoiceGroup';
import Field from '../form/Field';
import FormTextField from '../form/FormTextField';

function TypeField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'type',
    rules: { required: t('vehicleForm.required.type') },
  });
  const options = VEHICLE_TYPES.map((type) => ({ value: type, title: t(`vehicleTypes.${type}`) }));

  return (
    <Field label={t('vehicleForm.type')} error={fieldState.error?.message}>
      <ChoiceGroup label={t('vehicleForm.type')} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export default function VehicleFields({ form }) {
  const { t } = useTranslation();
  const [vin, make] = useWatch({ control: form.control, name: ['vin', 'make'] });
  const makeOptions = suggestMakes(make).map((name) => ({ value: name, title: name }));

  function getFieldProps(name) {
    return { form, name, label: t(`vehicleForm.${name}`), requiredMessage: t(`vehicleForm.required.${name}`) };
  }

  return (
    <>
      <FormTextField
        {...getFieldProps('registration')}
        nextName="vin"
        hint={t('vehicleForm.registrationHint')}
        autoCapitalize="characters"
      />
      <FormTextField
        {...getFieldProps('vin')}
        nextName="make"
        suffix={`${normalizeVin(vin).length}/${VIN_LENGTH}`}
        validate={(text) => validateVin(text, t)}
        autoCapitalize="characters"
      />
      <FormTextField {...getFieldProps('make')} autoCapitalize="words" />
      {makeOptions.length > 0 && (
        <ChoiceGroup
          label={t('vehicleForm.makeSuggestions')}
          options={makeOptions}
          onChange={(name) => form.setValue('make', name, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <TypeField form={form} />
      <View style={styles.row}>
        <FormTextField
          {...getFieldProps('gvmKg')}
          nextName="seats"
          suffix={t('vehicleForm.kilograms')}
          hint={t('vehicleForm.gvmKgHint')}
          validate={(text) => (parseKilograms(text) === null ? t('vehicleForm.errors.gvmKg') : undefined)}
          inputMode="numeric"
          style={styles.halfField}
        />
        <FormTextField
          {...getFieldProps('seats')}
          hint={t('vehicleForm.seatsHint')}
          validate={(text) => (parseInteger(text) === null ? t('vehicleForm.errors.seats') : undefined)}
          inputMode="numeric"
          style={styles.halfField}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  halfField: { flex: 1 },
});
