import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import Flag from '../../../components/Flag';
import RadioCard from '../../../components/form/RadioCard';
import { PERMIT_TYPE_ICONS } from '../../../components/iconNames';
import Notice from '../../../components/Notice';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme';
import { formatCurrency, joinDetails } from '../../../utils/formatting';
import { getRequiredMessages } from '../../../utils/wizard';
import StepFrame, { ContinueAction, StepHeading } from './StepFrame';

// The window width, at normal text size, below which the longest country name no longer fits in half a row.
const TWO_COLUMN_MIN_WIDTH = 350;

function CountryOption({ country, isSelected, isLocked, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={onPress}
      style={[styles.country, hasTwoColumns && styles.halfWidthCountry, isSelected && styles.selectedCountry]}
    >
      <Flag country={country.code} />
      <AppText variant="strong" style={styles.countryName}>
        {country.name}
      </AppText>
    </Touchable>
  );
}

export default function PermitStep({ wizard, catalog }) {
  const { t } = useTranslation();
  const [hasAttempted, setHasAttempted] = useState(false);
  const { permitType, country } = wizard.values;
  const isRenewal = wizard.draft?.kind === 'renewal';
  const permitTypes = catalog.permitTypes.filter((option) => !isRenewal || option.permitType === permitType);
  const countries = catalog.countries.filter((option) => !isRenewal || option.code === country);
  const [requiredMessage] = Object.values(getRequiredMessages({ permitType, country }, t));

  function savePermitChoice() {
    setHasAttempted(true);
    if (!requiredMessage) wizard.saveStep(isRenewal ? {} : { permitType, country });
  }

  return (
    <StepFrame
      wizard={wizard}
      footer={
        <ContinueAction wizard={wizard} message={hasAttempted && requiredMessage} onContinue={savePermitChoice} />
      }
    >
      <StepHeading title={t('wizard.permit.title')} />
      <View role="radiogroup" aria-label={t('wizard.permit.title')} style={styles.permitTypes}>
        {permitTypes.map((option) => (
          <RadioCard
            key={option.permitType}
            icon={PERMIT_TYPE_ICONS[option.permitType]}
            title={joinDetails(t(`permitTypes.${option.permitType}.name`), formatCurrency(option.feeCents))}
            subtitle={t(`permitTypes.${option.permitType}.hint`)}
            isSelected={option.permitType === permitType}
            isLocked={isRenewal}
            onPress={() => wizard.changeValues({ permitType: option.permitType })}
          />
        ))}
      </View>
      <AppText role="heading" variant="heading">
        {t('wizard.permit.country')}
      </AppText>
      <View role="radiogroup" aria-label={t('wizard.permit.country')} style={styles.countries}>
        {countries.map((option) => (
          <CountryOption
            key={option.code}
            country={option}
            isSelected={option.code === country}
            isLocked={isRenewal}
            onPress={() => wizard.changeValues({ country: option.code })}
          />
        ))}
      </View>
      {isRenewal && <Notice message={t('wizard.permit.renewalNote')} />}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  permitTypes: { gap: spacing.small },
  countries: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.small },
  country: {
    width: '100%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  halfWidthCountry: { width: '49%' },
  selectedCountry: { paddingLeft: spacing.medium - 1, borderWidth: 2, borderColor: colors.text },
  countryName: { flex: 1 },
});
