import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import AppText from '../AppText';
import BareTextInput from './BareTextInput';
import Field, { controlStyles } from './Field';

export default function TextField({ label, hint, error, prefix, suffix, onBlur, style, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View style={[controlStyles.box, styles.box, isFocused && controlStyles.focused, error && controlStyles.invalid]}>
        {prefix}
        <BareTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={inputProps.multiline && styles.multiline}
          {...inputProps}
        />
        {suffix ? (
          <AppText variant="caption" color={colors.textMuted}>
            {suffix}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.input },
  multiline: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
});
