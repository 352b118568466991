import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAgencyDate } from '../../hooks/useAgencyDate';
import { colors, MAX_CHROME_FONT_SCALE, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { addDaysToDate } from '../../utils/dates';
import { HOME_COUNTRY } from '../../utils/phoneNumbers';
import { MAX_START_DELAY_DAYS } from '../../utils/wizard';
import AppText from '../AppText';
import Card from '../Card';
import DashedLine from '../DashedLine';
import Flag from '../Flag';
import DateField from '../form/DateField';
import SelectField from '../form/SelectField';
import Notice from '../Notice';

export default function RouteFields({ application, catalog, values, errors, onChange }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const latestStartDate = addDaysToDate(today, MAX_START_DELAY_DAYS);
  const isRenewal = application.kind === 'renewal';
  const { country, countryName } = application;

  const borderPosts = catalog.countries.find(({ code }) => code === country)?.borderPosts ?? [];
  const postOptions = borderPosts.map(({ code, name, counterpartPostName }) => ({
    value: code,
    title: name,
    subtitle: counterpartPostName !== name && t('route.counterpartPost', { name: counterpartPostName }),
  }));

  return (
    <>
      <Card style={styles.journey}>
        <Flag country={HOME_COUNTRY} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.countryName}>
          {t(`countries.${HOME_COUNTRY}`)}
        </AppText>
        <DashedLine color={colors.accent} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.countryName}>
          {countryName}
        </AppText>
        <Flag country={country} />
      </Card>
      {['entryPost', 'exitPost'].map((fieldName) => (
        <SelectField
          key={fieldName}
          label={t(`route.${fieldName}`)}
          hint={t(`route.${fieldName}Hint`, { countryName })}
          placeholder={t('route.choosePost')}
          options={postOptions}
          value={values[fieldName]}
          error={errors[fieldName]}
          isLocked={isRenewal}
          onChange={(code) => onChange({ [fieldName]: code })}
        />
      ))}
      <DateField
        label={t('route.startDate')}
        hint={!isRenewal && t('route.startDateHint', { date: formatDate(latestStartDate, t) })}
        value={values.startDate}
        error={errors.startDate}
        minimumDate={today}
        maximumDate={latestStartDate}
        isLocked={isRenewal}
        onChange={(startDate) => onChange({ startDate })}
      />
      <Notice message={t(isRenewal ? 'route.renewalNote' : 'route.validityNote')} />
    </>
  );
}

const styles = StyleSheet.create({
  journey: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, paddingVertical: 18 },
  countryName: { flexShrink: 1 },
});
