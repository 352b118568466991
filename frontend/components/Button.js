import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { fill: colors.inverse, border: colors.inverse, text: colors.onInverse },
  secondary: { fill: colors.card, border: colors.inputBorder, text: colors.text },
  danger: { fill: colors.danger, border: colors.danger, text: colors.onInverse },
  secondaryDanger: { fill: colors.card, border: colors.inputBorder, text: colors.danger },
  light: { fill: colors.card, border: colors.card, text: colors.text },
  dark: { fill: colors.inverseRaised, border: colors.inverseRaised, text: colors.onInverse },
};

export default function Button({
  title,
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  onPress,
  style,
}) {
  const { fill, border, text } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label ?? title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <AppText variant={isCompact ? 'strong' : 'control'} color={text} align="center" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.small, borderRadius: radii.tile },
  disabled: { opacity: 0.4 },
  title: { flexShrink: 1 },
});
