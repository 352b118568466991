import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, sizes, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { countDaysBetween } from '../../utils/dates';
import { countDaysLeft, getPermitValidity, isPermitRenewable } from '../../utils/permits';
import { HOME_COUNTRY } from '../../utils/phoneNumbers';
import AppText from '../AppText';
import DashedLine from '../DashedLine';
import Flag from '../Flag';
import Icon from '../Icon';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';
import RegistrationPlate from '../vehicles/RegistrationPlate';

const PATTERN_PATH = Array.from(
  { length: 14 },
  (_, index) => `M${index * 12} 240Q${index * 12 + 20} 90 ${index * 12 + 150} 0`,
).join('');

function formatTimeLeft(permit, today, t) {
  if (getPermitValidity(permit, today) === 'notYetValid')
    return t('permitCard.startsOn', { date: formatDate(permit.validFrom, t) });
  const daysLeft = countDaysLeft(permit, today);
  return daysLeft === 0 ? t('permitCard.lastDay') : t('permitCard.daysLeft', { count: daysLeft });
}

/** The card of an active permit. `children` are its actions, outside the area that opens it. */
export default function PermitCard({ permit, today, onPress, style, children }) {
  const { t } = useTranslation();
  const title = t(`permitTypes.${permit.permitType}.permit`);
  const timeLeft = formatTimeLeft(permit, today, t);
  const timeLeftColor = isPermitRenewable(permit, today) ? colors.accent : colors.onInverse;
  const Container = onPress ? Touchable : View;

  return (
    <View style={[styles.card, style]}>
      <Svg aria-hidden width={180} height={240} style={styles.pattern}>
        <Path d={PATTERN_PATH} stroke={colors.onInverse} strokeOpacity={0.08} fill="none" />
      </Svg>
      <Container
        aria-label={onPress && [title, permit.countryName, permit.registration, timeLeft, permit.number].join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <View style={styles.row}>
          <View style={styles.titles}>
            <AppText variant="label" color={colors.accent}>
              {title}
            </AppText>
            <AppText variant="subtitle" color={colors.onInverse}>
              {permit.countryName}
            </AppText>
          </View>
          <View style={styles.qrTile}>
            <Icon name="qr-code" />
          </View>
        </View>
        <View style={styles.row}>
          <Flag country={HOME_COUNTRY} />
          <DashedLine color={colors.accent} />
          <RegistrationPlate registration={permit.registration} />
          <DashedLine color={colors.accent} />
          <Flag country={permit.country} />
        </View>
        <View style={styles.validity}>
          <View style={styles.captions}>
            <AppText variant="captionStrong" color={timeLeftColor}>
              {timeLeft}
            </AppText>
            <AppText variant="caption" color={colors.onInverseMuted}>
              {permit.number}
            </AppText>
          </View>
          <ProgressBar
            fraction={countDaysLeft(permit, today) / countDaysBetween(permit.validFrom, permit.validTo)}
            color={timeLeftColor}
            trackColor={colors.inverseTrack}
          />
        </View>
      </Container>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.permit, backgroundColor: colors.inverse },
  pattern: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  summary: { gap: spacing.medium, padding: 18 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  titles: { flex: 1 },
  qrTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  validity: { gap: 6 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.small },
  actions: { marginTop: -spacing.tight, paddingHorizontal: 18, paddingBottom: 18 },
});
