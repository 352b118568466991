import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAgencyDate } from '../hooks/useAgencyDate';
import { useConnectivity } from '../hooks/useConnectivity';
import { colors, MAX_CHROME_FONT_SCALE, radii, spacing } from '../theme';
import { formatTimestamp } from '../utils/dateFormatting';
import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';

export default function OfflineBanner({ updatedAt }) {
  const { t } = useTranslation();
  const today = useAgencyDate();
  const { isOffline, checkConnection } = useConnectivity();
  if (!isOffline) return null;

  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" color={colors.onInverse} />
      <View style={styles.text}>
        <AppText variant="strong" color={colors.onInverse} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          {t('errors.offline')}
        </AppText>
        {updatedAt > 0 && (
          <AppText variant="caption" color={colors.onInverseMuted} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {t('common.lastUpdated', { time: formatTimestamp(updatedAt, today, t) })}
          </AppText>
        )}
      </View>
      <TextButton
        title={t('common.retry')}
        label={t('common.retryConnection')}
        color={colors.onInverse}
        onPress={() => checkConnection()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.tight,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
  },
  text: { flex: 1, paddingVertical: spacing.tight },
});
