import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import AppText from './AppText';

/** A label with its value, or with `children` in place of the value. A long value wraps below the label. */
export default function DetailRow({ label, value, children }) {
  return (
    <View style={styles.row}>
      <AppText color={colors.textMuted}>{label}</AppText>
      {children ?? (
        <AppText variant="strong" selectable style={styles.value}>
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.card,
    paddingVertical: spacing.medium,
  },
  value: { maxWidth: '100%' },
});
