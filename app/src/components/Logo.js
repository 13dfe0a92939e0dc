import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';

/** The drawstring pouch, for a navy ground. */
export function Logo({ size = 36 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="14 14 68 68">
      <G fill={colors.brass}>
        <Path d="M40 31 33.4 20.2c-.9-1.5.3-3.2 2-2.8l5.9 1.4 5.3-3.3a2.6 2.6 0 0 1 2.8 0l5.3 3.3 5.9-1.4c1.7-.4 2.9 1.3 2 2.8L56 31Z" />
        <Rect x={36.5} y={33} width={23} height={4.5} rx={2.25} />
        <Path d="M39.5 39.5h17C66 45 74 54 74 64c0 11.5-10 17-26 17s-26-5.5-26-17c0-10 8-19 17.5-24.5Z" />
      </G>
      <Path
        d="M46.5 39c0 7-2 12-5.5 16.5M49.5 39c0 9 1.5 16 5 22"
        fill="none"
        stroke={colors.navy}
        strokeWidth={2.4}
        strokeLinecap="round"
      />
      <Circle cx={39.6} cy={57.5} r={3.6} fill={colors.navy} />
      <Circle cx={55.6} cy={63} r={3.6} fill={colors.navy} />
    </Svg>
  );
}
