export const COLOURS = {
  Blue: '#3d9bf0',
  Coral: '#ff7a66',
  Black: '#3a3a44',
  Green: '#3dbb7e',
  Maroon: '#a12d48',
  Grey: '#a9adb8',
  Navy: '#30478c',
  Mustard: '#e8b030',
  Teal: '#1fa5a8',
  Pink: '#f573a8',
  Purple: '#8760d0',
  Red: '#e5404a',
};

export const LIP_SHADES = {
  Ruby: '#d41f45',
  Rose: '#ee6f8f',
  Plum: '#8e3065',
  Nude: '#c98a72',
};

export const PAINTS = { ...COLOURS, ...LIP_SHADES };

// How far a colour's tint may be from the main one and still be repainted fully, and at all.
const SAME_TINT = 70;
const OTHER_TINT = 120;

const HEX_COLOUR = /(?<==")#[0-9a-f]{6}(?=")/gi;
const SHADOW_COLOUR =
  /0 0 0 0 ([\d.]+) 0 0 0 0 ([\d.]+) 0 0 0 0 ([\d.]+)(?= 0 0 0 [01][ .])/g;

const clamp = (value, most) => Math.min(Math.max(value, 0), most);
const lightness = ([red, green, blue]) => (red + green + blue) / 3;
const tintOf = rgb => rgb.map(channel => channel - lightness(rgb));
const fromHex = hex => [...Buffer.from(hex.slice(1), 'hex')];
const toHex = rgb => `#${Buffer.from(rgb).toString('hex')}`;

/** Repaints what is near the drawing's main colour, keeping its shading and its other colours. */
export function repaint(svg, mainRgb, paint) {
  const mainTint = tintOf(mainRgb);
  function shift(rgb) {
    const distance = Math.hypot(
      ...tintOf(rgb).map((tint, index) => tint - mainTint[index]),
    );
    const share = clamp((OTHER_TINT - distance) / (OTHER_TINT - SAME_TINT), 1);
    const shading = lightness(rgb) - lightness(mainRgb);
    return fromHex(paint).map((channel, index) =>
      clamp((channel + shading) * share + rgb[index] * (1 - share), 255),
    );
  }
  return svg
    .replace(HEX_COLOUR, hex => toHex(shift(fromHex(hex))))
    .replace(SHADOW_COLOUR, (_, red, green, blue) =>
      shift([red * 255, green * 255, blue * 255])
        .map(channel => `0 0 0 0 ${(channel / 255).toFixed(3)}`)
        .join(' '),
    );
}
