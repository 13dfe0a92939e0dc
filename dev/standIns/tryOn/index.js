import { enumOf, object } from '../../../server/platform/schemas.js';
import { COLOURS } from '../catalogue/pictures/colours.js';
import { SHAPES, sunglasses } from './sunglasses.js';
import { writeUsdz } from './usdz.js';

function routes(app) {
  app.get(
    '/demo-models/:shape/:colour/model.usdz',
    {
      schema: {
        summary: 'A 3D model of demo sunglasses',
        params: object({
          shape: enumOf(Object.keys(SHAPES)),
          colour: enumOf(Object.keys(COLOURS)),
        }),
      },
    },
    async ({ params }, reply) => {
      reply.type('model/vnd.usdz+zip');
      return writeUsdz(sunglasses(params.shape), {
        Frame: { colour: COLOURS[params.colour], opacity: 1 },
        Lens: { colour: '#1a1a2e', opacity: 0.8 },
      });
    },
  );
}

export default { open: () => ({ routes }) };
