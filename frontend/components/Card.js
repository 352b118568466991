import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

export default function Card({ isHighlighted, style, children }) {
  return <View style={[styles.card, isHighlighted && styles.highlighted, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accentBorder, backgroundColor: colors.accentFill },
});
