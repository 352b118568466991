import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../theme';
import { isUndecided } from '../../utils/applications';
import { formatAge } from '../../utils/dateFormatting';
import { countDaysBetween, DAY_MS, getAgencyDate } from '../../utils/dates';
import { joinDetails } from '../../utils/formatting';
import StatusChip from '../applications/StatusChip';
import AppText from '../AppText';
import ListRow from '../ListRow';

const AGE_WARNING_DAYS = 3;
const AGE_ERROR_DAYS = 7;
// The three column names share one line on the smallest phone.
const HEADER_MAX_FONT_SCALE = 1.15;
const RENEWAL_WARNING_DAYS = 14;

function getAgeColor(ageMs) {
  if (ageMs >= AGE_ERROR_DAYS * DAY_MS) return colors.danger;
  return ageMs >= AGE_WARNING_DAYS * DAY_MS ? tones.warning.text : colors.text;
}

function getRenewalWarning(application, nowMs, t) {
  if (!application.renewedPermitValidTo) return null;
  const daysLeft = countDaysBetween(getAgencyDate(nowMs), application.renewedPermitValidTo);
  if (daysLeft > RENEWAL_WARNING_DAYS) return null;
  return daysLeft < 0 ? t('queue.renewalExpired') : t('queue.renewalDaysLeft', { count: daysLeft });
}

export function QueueHeaderRow() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText
        variant="label"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        color={colors.textMuted}
        style={styles.firstColumn}
      >
        {t('queue.columns.application')}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} color={colors.textMuted}>
        {t('queue.columns.status')}
      </AppText>
      <AppText
        variant="label"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        color={colors.textMuted}
        style={styles.ageColumn}
      >
        {t('queue.columns.age')}
      </AppText>
    </View>
  );
}

export default function QueueRow({ application, nowMs, onPress }) {
  const { t } = useTranslation();
  const ageMs = nowMs - Date.parse(application.submittedAt);
  const renewalWarning = isUndecided(application) && getRenewalWarning(application, nowMs, t);

  return (
    <ListRow
      title={
        <AppText variant="strong" numberOfLines={2}>
          {application.businessName}
        </AppText>
      }
      subtitle={joinDetails(
        application.registration,
        t(`permitTypes.${application.permitType}.name`),
        application.country,
      )}
      badge={<StatusChip status={application.status} hasIcon={false} />}
      trailing={
        <AppText
          variant="strong"
          color={isUndecided(application) ? getAgeColor(ageMs) : colors.text}
          style={styles.ageColumn}
        >
          {formatAge(ageMs, t)}
        </AppText>
      }
      onPress={onPress}
    >
      {renewalWarning && (
        <AppText variant="captionStrong" color={tones.warning.text}>
          {renewalWarning}
        </AppText>
      )}
      {application.hasUnreadMessages && (
        <AppText variant="captionStrong" color={tones.info.text}>
          {t('messages.unread')}
        </AppText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.medium, paddingVertical: spacing.medium },
  firstColumn: { flexGrow: 1 },
  ageColumn: { minWidth: 32, textAlign: 'right' },
});
