import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { colors, MAX_CHROME_FONT_SCALE, spacing, validityColors } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { getAgencyDate, getAgencyTime } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import { VALIDITY_ICONS } from '../iconNames';

const CLOCK_INTERVAL_MS = 1000;

function BannerDetail({ children }) {
  return (
    <AppText
      variant="strong"
      color={colors.onInverse}
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      style={styles.detail}
    >
      {children}
    </AppText>
  );
}

// The clock owns its state, so that a tick redraws nothing else.
function RunningClock() {
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  return <BannerDetail>{getAgencyTime(nowMs)}</BannerDetail>;
}

function getValidityDate(permit, validity) {
  // A revocation that the phone learned from an alert has no date until the permit is fetched.
  if (validity === 'revoked') return permit.revokedAt && getAgencyDate(permit.revokedAt);
  return validity === 'expired' ? permit.validTo : permit.validFrom;
}

/** `t` translates into the official's language. */
export default function ValidityBanner({ permit, validity, t }) {
  const date = getValidityDate(permit, validity);

  return (
    <View style={[styles.banner, { backgroundColor: validityColors[validity] }]}>
      <Icon name={VALIDITY_ICONS[validity]} size={26} color={colors.onInverse} />
      <AppText
        role="heading"
        aria-live="polite"
        variant="subtitle"
        color={colors.onInverse}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {t(`permit.validity.${validity}`)}
      </AppText>
      {validity === 'valid' ? <RunningClock /> : date && <BannerDetail>{formatDate(date, t)}</BannerDetail>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 13,
  },
  title: { flex: 1, fontSize: 20 },
  detail: { maxWidth: '40%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
