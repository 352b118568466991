import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  neutral: { fill: colors.fill, icon: colors.text },
  primary: { fill: colors.inverse, icon: colors.onInverse },
  dark: { fill: colors.inverseRaised, icon: colors.onInverse },
  plain: { fill: colors.transparent, icon: colors.text },
};

export default function IconButton({ icon, label, variant = 'neutral', isDisabled, onPress }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: VARIANTS[variant].fill }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={VARIANTS[variant].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
