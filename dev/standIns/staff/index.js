import {
  addStaff,
  listStaff,
} from '../../../server/composition/staff/index.js';
import { builtSite } from '../../support/builtSite.js';

const site = builtSite({
  name: 'console',
  configFile: 'console/vite.config.js',
  sources: ['console/index.html', 'console/src', 'rules'],
});

const password = 'open the potli';

export const TEST_LOGINS = [
  { role: 'admin', name: 'Anita Rao', email: 'admin@potli.test', password },
  { role: 'agent', name: 'Imran Shaikh', email: 'agent@potli.test', password },
];

async function seed(ctx, { sampleData }) {
  if (!sampleData) {
    return;
  }
  const known = (await listStaff(ctx)).map(({ email }) => email);
  const missing = TEST_LOGINS.filter(({ email }) => !known.includes(email));
  await Promise.all(missing.map(login => addStaff(ctx, login)));
}

// The server itself serves the console. This only builds it first, when the front page is asked for.
function routes(app) {
  app.get('/console/', { schema: { hide: true } }, async (_request, reply) => {
    await site.build();
    const page = await app.inject('/console/index.html');
    return reply
      .code(page.statusCode)
      .headers(page.headers)
      .send(page.rawPayload);
  });
}

export default {
  site,
  open: ({ env }) => ({
    start: () => site.start(env),
    seed,
    routes,
    controls(app) {
      app.get('/staff-logins', async () => ({ items: TEST_LOGINS }));
    },
  }),
};
