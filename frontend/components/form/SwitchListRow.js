import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, motion, radii } from '../../theme';
import ListRow from '../ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A switch whose whole row is the touch target. */
export default function SwitchListRow({ title, subtitle, isOn, isDisabled, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: motion.durationMs }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      title={title}
      subtitle={subtitle}
      trailing={
        <View style={[styles.track, isOn && styles.onTrack, isDisabled && styles.disabledTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      onPress={() => onChange(!isOn)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  onTrack: { backgroundColor: colors.inverse },
  disabledTrack: { opacity: 0.4 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.card },
});
