import { Pressable, StyleSheet } from 'react-native';

import { motion } from '../theme';

/** The base of every control: a button role, and a visible pressed state. */
export default function Touchable({ style, ...pressableProps }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...pressableProps} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: motion.pressedOpacity },
});
