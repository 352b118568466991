import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../theme';

// Ionicons has no truck or minibus, and a second icon font would add over 1 MB for two glyphs.
const TRUCK_PATH = 'M4.7 17H2V5.5h12V17H9.3M14 9h4.3l3.7 4.3V17h-2.2M14 17h1.2';
const VEHICLE_PATHS = {
  truck: TRUCK_PATH,
  'truck-outline': TRUCK_PATH,
  'minibus-outline': 'M4.7 17H2V6.5h15.5L22 12v5h-2.2M9.3 17h5.9M2 12h20M8 6.5V12M14 6.5V12',
};

function VehicleGlyph({ name, size, color }) {
  const fill = name.endsWith('-outline') ? 'none' : color;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" stroke={color} strokeWidth={1.6} strokeLinejoin="round">
      <Path d={VEHICLE_PATHS[name]} fill={fill} />
      <Circle cx={7} cy={17.2} r={2.2} fill={fill} />
      <Circle cx={17.5} cy={17.2} r={2.2} fill={fill} />
    </Svg>
  );
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export default function Icon({ name, size = 20, color = colors.text }) {
  const Glyph = name in VEHICLE_PATHS ? VehicleGlyph : Ionicons;
  return (
    <View aria-hidden>
      <Glyph name={name} size={size} color={color} />
    </View>
  );
}
