import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';

/** Decorative: the header states the step. */
export default function StepBar({ step, stepCount }) {
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step && styles.reachedSegment]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.tight,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.tight,
    marginBottom: spacing.medium,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.text },
});
