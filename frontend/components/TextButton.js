import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

export default function TextButton({ title, label, color, isDisabled, onPress, style }) {
  return (
    <Touchable
      aria-label={label ?? title}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <AppText variant="captionStrong" color={color} align="center" style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
  title: { textDecorationLine: 'underline' },
});
