import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_CHROME_FONT_SCALE, sizes, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** With `onBack` or `onClose`, a centred title beside that button; otherwise a tab's large title. */
export default function ScreenHeader({ title, onBack, onClose, action, isDark }) {
  const { t } = useTranslation();
  const isCentered = Boolean(onBack || onClose);
  const buttonVariant = isDark ? 'dark' : 'neutral';

  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="chevron-back" label={t('common.back')} variant={buttonVariant} onPress={onBack} />}
      {onClose && <IconButton icon="close" label={t('common.close')} variant={buttonVariant} onPress={onClose} />}
      <AppText
        role="heading"
        variant={isCentered ? 'heading' : 'title'}
        align={isCentered ? 'center' : 'left'}
        color={isDark ? colors.onInverse : colors.text}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {(isCentered || action) && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
