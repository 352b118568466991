import { Text } from 'react-native';

import { colors, typography } from '../theme';

export default function AppText({ variant = 'body', color = colors.text, align, style, ...textProps }) {
  return <Text style={[typography[variant], { color, textAlign: align }, style]} {...textProps} />;
}
