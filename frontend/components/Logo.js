import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../theme';

export default function Logo({ size = 44 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.accent} />
      <Path d="M10 10h28v6H10zM20.5 16h7L32 39H16z" fill={colors.text} />
      <Path d="M24 19v3.5M24 25.5v4.5M24 33v6" stroke={colors.accent} strokeWidth={1.8} />
    </Svg>
  );
}
