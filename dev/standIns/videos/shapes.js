// The pieces of a poster, as SVG on a 320 by 180 sheet.

export const times = (count, draw) =>
  Array.from({ length: count }, (_, i) => draw(i))
    .flat()
    .join('');

export const shape = (d, fill, opacity = 1) =>
  `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;

export const line = (d, stroke, width = 1, opacity = 1) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;

export const disc = (x, y, r, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;

export const box = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const placed = ({ x, y, scale = 1, turn = 0 }, ...parts) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts.join('')}</g>`;

export const glowing = (x, y, r, fill) =>
  times(3, i => disc(x, y, r * (1.35 + i * 0.45), fill, 0.1)) +
  disc(x, y, r, fill);

export const stars = times(46, i =>
  disc(
    (i * i * 37 + i * 11) % 320,
    (i * 53) % 112,
    0.4 + (i % 3) * 0.25,
    '#fff',
    0.75,
  ),
);

export const hills = (y, rise, fill) =>
  shape(`M-20 ${y}q50 ${-rise} 110 0t120 0t130 0V180H-20z`, fill);

export const skyline = (y, step, fill, light) =>
  times(Math.ceil(320 / step), i => {
    const top = y - ((i * i * 7 + step) % 26);
    const window = n =>
      (i + n) % 3
        ? box(
            i * step + 5 + (n % 2) * 10,
            top + 6 + Math.floor(n / 2) * 10,
            4,
            5,
            light,
            1,
          )
        : '';
    return [box(i * step, top, step + 0.5, 180, fill), times(4, window)];
  });

export const sheet = ([top, bottom], ...parts) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" viewBox="0 0 320 180">
    <linearGradient id="sky" x2="0" y2="0.8"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    ${box(0, 0, 320, 180, 'url(#sky)')}${parts.join('')}</svg>`;
