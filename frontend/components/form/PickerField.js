import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Field, { controlStyles } from './Field';

/** A field that shows its value and opens a picker. */
export default function PickerField({ label, hint, error, text, placeholder, icon, isLocked, onPress, children }) {
  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        disabled={isLocked}
        onPress={onPress}
        style={[controlStyles.box, isLocked && styles.locked, error && controlStyles.invalid]}
      >
        <AppText variant="input" color={text ? colors.text : colors.textMuted} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        <Icon name={isLocked ? 'lock-closed-outline' : icon} />
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.small },
  locked: { backgroundColor: colors.fill },
});
