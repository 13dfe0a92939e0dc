import { builtSite } from '../../support/builtSite.js';
import {
  TEST_CARD,
  TEST_PASSWORD,
  TEST_PIN,
} from '../bank/process/directory.js';

const site = builtSite({
  name: 'app',
  configFile: 'dev/web/vite.config.js',
  sources: [
    'app/App.js',
    'app/package.json',
    'app/src',
    'rules',
    'dev/web',
    'dev/phone/services',
  ],
});

const HINTS = [
  { label: 'Mobile number', value: 'Any, such as 98765 43210' },
  { label: 'UPI PIN', value: TEST_PIN },
  { label: 'A UPI ID to pay', value: 'rohan.kulkarni@tamra' },
  { label: 'Card', value: TEST_CARD },
  { label: 'Net banking password', value: TEST_PASSWORD },
  { label: 'DTH subscriber ID', value: '1023456789' },
  { label: 'A bill’s consumer number', value: 'Any of the right length' },
];

export default {
  site,
  open({ env, port }) {
    const appOrigins = [`http://localhost:${port}`, `http://127.0.0.1:${port}`];
    return {
      start: () => site.start(env),
      async routes(app) {
        await site.routes(app);
        app.get('/', { schema: { hide: true } }, (_request, reply) =>
          reply.redirect('/app/'),
        );
      },
      controls(app) {
        // The page around the app reads the SMS inbox. No other site may.
        app.addHook('onRequest', async ({ headers }, reply) => {
          if (appOrigins.includes(headers.origin)) {
            reply.header('access-control-allow-origin', headers.origin);
          }
        });
        app.get('/hints', async () => ({ items: HINTS }));
      },
    };
  },
};
