import qrcode from 'qrcode-generator';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../constants/theme';

// Scanners need this many blank modules on every side.
const QUIET_ZONE = 4;

/** `text` must be ASCII, as a link is. */
export function QrCode({ text, size, label }) {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const places = [...Array(code.getModuleCount()).keys()];
  const squares = places.flatMap(row =>
    places
      .filter(column => code.isDark(row, column))
      .map(column => `M${column} ${row}h1v1h-1z`),
  );
  const side = places.length + 2 * QUIET_ZONE;
  return (
    <Svg
      accessible
      role="img"
      aria-label={label}
      width={size}
      height={size}
      viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`}
    >
      <Path d={squares.join('')} fill={colors.navy} />
    </Svg>
  );
}
