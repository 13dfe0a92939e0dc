import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, drawingColors } from '../constants/theme';

const { violet, sky, sun, coral, mint, mist } = drawingColors;
const APPS = [
  coral,
  sun,
  mint,
  sky,
  coral,
  sun,
  sun,
  mint,
  sky,
  mint,
  sky,
  coral,
];

const DRAWINGS = {
  phone: (
    <>
      <Rect x={9} y={2} width={26} height={40} rx={5} fill={violet} />
      {APPS.map((fill, place) => (
        <Rect
          key={place}
          x={12.5 + 7 * (place % 3)}
          y={7 + 7 * Math.floor(place / 3)}
          width={5}
          height={5}
          rx={1.4}
          fill={fill}
        />
      ))}
      <Rect x={18} y={37} width={8} height={1.6} rx={0.8} fill={mist} />
    </>
  ),
  bulb: (
    <>
      <Rect x={16.5} y={31} width={11} height={11} rx={4} fill={mist} />
      <Circle cx={22} cy={15} r={13} fill={sun} />
      <Path
        d="M12 23h20c-3 4-4 6-4 9a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2c0-3-1-5-4-9Z"
        fill={sun}
      />
      <Path
        d="M20 33V21l-3-4 5 2 5-2-3 4v12M14 13a8 8 0 0 1 5-6"
        fill="none"
        stroke={colors.white}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
  plane: (
    <G transform="rotate(45 22 22)" strokeWidth={2} strokeLinejoin="round">
      <Path
        d="M22 13 3 26v3l19-6 19 6v-3ZM22 36l-8 6v2l8-2 8 2v-2Z"
        fill={sky}
        stroke={sky}
      />
      <Path
        d="M22-2c3 0 4.5 4 4.5 8v22L23.5 44h-3l-3-16V6c0-4 1.5-8 4.5-8Z"
        fill={mist}
      />
      <Path
        d="M19.5 5q2.5-2.5 5 0"
        fill="none"
        stroke={violet}
        strokeLinecap="round"
      />
    </G>
  ),
  bank: (
    <>
      <Rect x={7} y={16} width={30} height={21} fill={violet} />
      {[6, 15, 24, 33].map(x => (
        <Rect key={x} x={x} y={16} width={5} height={21} fill={mist} />
      ))}
      <Path
        d="M22 3 4 14v2h36v-2Z"
        fill={mist}
        stroke={mist}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Circle cx={22} cy={11} r={3.4} fill={sun} />
      <Rect x={2} y={36} width={40} height={6} rx={2} fill={violet} />
    </>
  ),
};

export const Drawing = ({ name, size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 44 44">
    {DRAWINGS[name]}
  </Svg>
);
