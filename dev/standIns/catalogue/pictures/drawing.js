import { PAINTS, repaint } from './colours.js';

// A picture is named by an emoji, or by a package and the emoji on its label: `jar.mango`.
// All is drawn on a square of 32 units.

export const UNPAINTED = 'Natural';

const SHEEN = `<linearGradient id="sheen">
  <stop stop-opacity=".2"/><stop offset=".25" stop-opacity="0"/>
  <stop offset=".5" stop-color="#fff" stop-opacity="0"/><stop offset=".82" stop-color="#fff" stop-opacity=".3"/>
  <stop offset="1" stop-color="#fff" stop-opacity=".05"/></linearGradient>`;

const solid = (path, paint) =>
  `<path d="${path}" fill="${paint}"/><path d="${path}" fill="url(#sheen)"/>`;

const scaled = (svg, scale, centreY = 16) =>
  `<g transform="translate(16 ${centreY}) scale(${scale}) translate(-16 -16)">${svg}</g>`;

const label = (emoji, radius, centreY) =>
  `<circle cx="16" cy="${centreY}" r="${radius}" fill="#fffaf0"/>${scaled(emoji, radius / 21, centreY)}`;

const lettering = top =>
  `<path d="M11.5 ${top}h9M13.5 ${top + 1.9}h5" stroke="#fff" stroke-opacity=".85" stroke-linecap="round"/>`;

const PACKAGES = {
  pack: (emoji, paint) =>
    solid(
      'M6.5 2h19v3q2 12 .8 23.5q-.2 1.5-1.8 1.5h-17q-1.6 0-1.8-1.5q-1.2-11.5 .8-23.5z',
      paint,
    ) +
    '<path d="M6.5 2h19v2.6h-19z" opacity=".18"/>' +
    lettering(7.8) +
    label(emoji, 7.6, 19.6),
  bottle: (emoji, paint) =>
    solid('M13 2q0-1 1-1h4q1 0 1 1v3h-6z', '#d4b06a') +
    solid(
      'M13.5 5h5v1.5q4.5 2 4.5 6v16q0 2.5-2.5 2.5h-9q-2.5 0-2.5-2.5v-16q0-4 4.5-6z',
      paint,
    ) +
    label(emoji, 5.6, 20),
  jar: (emoji, paint) =>
    solid('M7 4.5q0-1.5 1.5-1.5h15q1.5 0 1.5 1.5v3h-18z', '#d4b06a') +
    solid('M8 7.5h16q3 1.5 3 5v13q0 4-4 4h-14q-4 0-4-4v-13q0-3.5 3-5z', paint) +
    label(emoji, 8, 18.6),
  book: (emoji, paint) =>
    solid('M7 26h18.5v4h-18.5z', '#ece6da') +
    solid(
      'M7.5 2h17.5q1.2 0 1.2 1.2v24.3h-18q-1 1.2 0 2.5h-.7q-2 0-2-2v-24q0-2 2-2z',
      paint,
    ) +
    lettering(5.8) +
    label(emoji, 7, 17.6),
  cover: (_emoji, paint) =>
    solid('M11.5 1.5h9q3 0 3 3v23q0 3-3 3h-9q-3 0-3-3v-23q0-3 3-3z', paint) +
    '<rect x="10.2" y="3.2" width="4.8" height="8.4" rx="2.2" opacity=".3"/>' +
    '<path d="M12.6 5.6h0M12.6 9.2h0" stroke="#1a1a2e" stroke-width="2.8" stroke-linecap="round"/>',
};

export const VIEWS = {
  front: svg => svg,
  angle: svg =>
    scaled(
      `<g transform="rotate(-12 16 16) matrix(-1 0 0 1 32 0)">${svg}</g>`,
      0.9,
    ),
  detail: svg =>
    `<clipPath id="lens"><circle cx="16" cy="16" r="17"/></clipPath><circle cx="16" cy="16" r="17" fill="#f3f1ec"/>
    <g clip-path="url(#lens)"><g transform="translate(-3 -10) scale(1.55)">${svg}</g></g>`,
  staged: svg =>
    `<circle cx="16" cy="16" r="17" fill="#f5e7c6"/>
    <ellipse cx="16" cy="27" rx="9" ry="1.2" opacity=".1"/>${scaled(svg, 0.7, 15.5)}`,
};

export function partsOf(picture) {
  const [first, second] = picture.split('.');
  return first in PACKAGES ? { pack: first, emoji: second } : { emoji: first };
}

export const isPackaged = picture => Boolean(partsOf(picture).pack);

export const galleryOf = (picture, colour = UNPAINTED) =>
  Object.keys(VIEWS).map(view => `/demo-pictures/${picture}/${colour}/${view}`);

function drawProduct(pack, emoji, paint) {
  if (pack) {
    return PACKAGES[pack](emoji?.svg, paint ?? PAINTS.Teal);
  }
  return paint ? repaint(emoji.svg, emoji.mainRgb, paint) : emoji.svg;
}

export function drawPicture({ pack, emoji, colour, view, width }) {
  const product = drawProduct(pack, emoji, PAINTS[colour]);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width}" viewBox="-2 -2 36 36">
    ${SHEEN}${VIEWS[view](product)}</svg>`;
}
