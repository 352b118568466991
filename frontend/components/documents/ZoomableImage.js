import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '../../theme';
import IconButton from '../IconButton';
import Spinner from '../Spinner';

const MIN_SCALE = 1;
const MAX_SCALE = 6;
const ZOOM_STEP = 2;

/** A photo that zooms by pinch, double tap or buttons. It is cached in memory only, never on disk. */
export default function ZoomableImage({ initialUrl, label, onError }) {
  const { t } = useTranslation();
  // The signed link is renewed every few minutes, which must not download a photo again while it is being read.
  const [url] = useState(initialUrl);
  const [isLoaded, setIsLoaded] = useState(false);
  const scale = useSharedValue(MIN_SCALE);
  const offset = useSharedValue({ x: 0, y: 0 });
  const frameSize = useSharedValue({ width: 0, height: 0 });

  function clampOffset({ x, y }) {
    'worklet';
    const maxX = (frameSize.get().width * (scale.get() - 1)) / 2;
    const maxY = (frameSize.get().height * (scale.get() - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function zoomTo(targetScale) {
    'worklet';
    scale.set(withTiming(clamp(targetScale, MIN_SCALE, MAX_SCALE)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, MIN_SCALE, MAX_SCALE))),
    Gesture.Pan().onChange((event) =>
      offset.set(clampOffset({ x: offset.get().x + event.changeX, y: offset.get().y + event.changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoomTo(scale.get() > MIN_SCALE ? MIN_SCALE : ZOOM_STEP)),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame} onLayout={(event) => frameSize.set(event.nativeEvent.layout)}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Image
              source={{ uri: url }}
              accessible
              accessibilityLabel={label}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              onLoad={() => setIsLoaded(true)}
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
          {!isLoaded && <Spinner color={colors.onInverse} style={StyleSheet.absoluteFill} />}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton icon="remove" label={t('viewer.zoomOut')} onPress={() => zoomTo(scale.get() / ZOOM_STEP)} />
        <IconButton icon="add" label={t('viewer.zoomIn')} onPress={() => zoomTo(scale.get() * ZOOM_STEP)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
  },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.card, paddingVertical: spacing.medium },
});
