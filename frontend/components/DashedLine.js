import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

// An SVG line, because iOS does not draw a dashed border on a single side.
export default function DashedLine({ color }) {
  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x1="0" y1="1" x2="100%" y2="1" stroke={color} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 2 },
});
