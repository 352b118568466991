import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** Decorative: the text beside the bar states the same `fraction`. */
export default function ProgressBar({ fraction, color = colors.text, trackColor = colors.track }) {
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: trackColor }]}>
      <View style={[styles.bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.pill },
  bar: { height: 4, borderRadius: radii.pill },
});
