import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

/** One row of a card, for virtualized lists that cannot wrap their rows in a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }) {
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>{children}</View>
    </View>
  );
}

/** A card of rows with dividers between them. */
export default function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    paddingHorizontal: spacing.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { borderTopWidth: 1, borderColor: colors.cardBorder },
});
