import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '../theme';

/** Slides its children in from an offset when it mounts. withTiming skips this under the reduce-motion setting. */
export default function EntranceView({ offsetX = 0, offsetY = 0, style, ...viewProps }) {
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    remainingFraction.set(withTiming(0, { duration: motion.durationMs }));
  }, [remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: remainingFraction.get() * offsetX }, { translateY: remainingFraction.get() * offsetY }],
  }));

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
