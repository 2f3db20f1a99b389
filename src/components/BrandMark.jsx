import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';

/** The yellow check tile. */
export default function BrandMark({size}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        d="M20 0h24a20 20 0 0 1 20 20v24a20 20 0 0 1-20 20H6a6 6 0 0 1-6-6V20A20 20 0 0 1 20 0z"
        fill={colors.accent}
      />
      <Path
        d="M19 33.5l9.5 10L45 20.5"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
