import { StyleSheet, TextInput } from 'react-native';

import { colors, spacing, typography } from '../../theme';

/** A text input without a frame. The box around it shows the focus. */
export default function BareTextInput({ style, ...inputProps }) {
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.text}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.medium,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
