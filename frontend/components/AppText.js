import { Text } from 'react-native';

import { colors, maxFontScales, typography } from '../theme';

export default function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
