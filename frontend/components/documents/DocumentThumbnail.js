import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../theme';

// A drawn page instead of the file itself: a list of documents then costs no mobile data.
export default function DocumentThumbnail() {
  return (
    <Svg aria-hidden width={44} height={52} viewBox="0 0 44 52">
      <Rect x={1.5} y={0.5} width={41} height={51} rx={7} fill={colors.paper} stroke={colors.inputBorder} />
      <Path d="M10 15h24M10 23h24M10 31h24M10 39h14" stroke={colors.paperLine} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
