import sharp from 'sharp';
import { pictureRoute } from '../../../../server/domains/catalogue/index.js';
import { enumOf, object } from '../../../../server/platform/schemas.js';
import { KINDS } from '../products.js';
import { PAINTS } from './colours.js';
import { drawPicture, partsOf, UNPAINTED, VIEWS } from './drawing.js';
import { poseEmoji, readEmoji } from './emoji.js';

const PICTURES = [...new Set(KINDS.map(kind => kind.picture))];

let bodies;

export const emojiInUse = () =>
  (bodies ??= readEmoji(
    PICTURES.flatMap(picture => partsOf(picture).emoji ?? []),
  ));

const emojiNamed = async name => poseEmoji(name, (await emojiInUse())[name]);

async function render({ picture, colour, view }, width) {
  const { pack, emoji: name } = partsOf(picture);
  const emoji = name && (await emojiNamed(name));
  const svg = drawPicture({ pack, emoji, colour, view, width });
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export function pictureRoutes(app) {
  app.get(
    '/demo-pictures/:picture/:colour/:view',
    pictureRoute({
      summary: 'A picture of a demo product',
      params: object({
        picture: enumOf(PICTURES),
        colour: enumOf([UNPAINTED, ...Object.keys(PAINTS)]),
        view: enumOf(Object.keys(VIEWS)),
      }),
      type: 'image/png',
      render,
    }),
  );
}
