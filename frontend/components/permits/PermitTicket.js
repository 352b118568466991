import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, radii, spacing } from '../../theme';
import { formatDate } from '../../utils/dateFormatting';
import { formatRoute, joinDetails } from '../../utils/formatting';
import AppText from '../AppText';
import DashedLine from '../DashedLine';
import PermitQrCode from './PermitQrCode';
import ValidityBanner from './ValidityBanner';

const QR_WIDTH_FRACTION = 0.7;
const QR_MAX_HEIGHT_FRACTION = 0.45;
const NOTCH_SIZE = 24;

function TicketField({ label, value, isHalfWidth }) {
  return (
    <View style={isHalfWidth ? styles.halfField : styles.fullField}>
      <AppText variant="label" color={colors.textMuted}>
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

function TicketDetails({ permit, t }) {
  const countryName = t(`countries.${permit.country}`, { defaultValue: permit.countryName });

  return (
    <>
      <View style={styles.perforation}>
        <View style={styles.notch} />
        <DashedLine color={colors.inputBorder} />
        <View style={styles.notch} />
      </View>
      <View style={styles.fields}>
        <TicketField label={t('permit.holder')} value={permit.businessName} />
        <TicketField isHalfWidth label={t('permit.vehicle')} value={permit.registration} />
        <TicketField isHalfWidth label={t('permit.type')} value={t(`permitTypes.${permit.permitType}.name`)} />
        <TicketField label={joinDetails(t('permit.route'), countryName)} value={formatRoute(permit, t)} />
        <TicketField isHalfWidth label={t('permit.validFrom')} value={formatDate(permit.validFrom, t)} />
        <TicketField isHalfWidth label={t('permit.validTo')} value={formatDate(permit.validTo, t)} />
      </View>
    </>
  );
}

/** What the official reads. `t` translates into the official's language. */
export default function PermitTicket({ permit, validity, hasDetails, t }) {
  const { width, height } = useWindowDimensions();
  const qrSize = Math.round(Math.min(width * QR_WIDTH_FRACTION, height * QR_MAX_HEIGHT_FRACTION));

  return (
    <View style={styles.ticket}>
      <ValidityBanner permit={permit} validity={validity} t={t} />
      <View style={styles.code}>
        <PermitQrCode url={permit.publicCheckUrl} size={qrSize} label={t('permit.qrCode')} />
        <AppText variant="heading" selectable maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} style={styles.number}>
          {permit.number}
        </AppText>
      </View>
      {hasDetails && <TicketDetails permit={permit} t={t} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: { overflow: 'hidden', borderRadius: radii.sheet, backgroundColor: colors.card },
  code: { alignItems: 'center' },
  number: { letterSpacing: 0.6 },
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginHorizontal: -NOTCH_SIZE / 2,
    marginVertical: spacing.tight,
  },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.pill, backgroundColor: colors.inverse },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  fullField: { width: '100%' },
  halfField: { flexGrow: 1, flexBasis: '45%' },
});
