import { object, text } from '../../../server/platform/schemas.js';
import { DEMO_SIMS } from './demoPhone.js';

/** Carries the demo pad's SMS to the bank, as a mobile network would. */
export function carrierRoute(app, bank) {
  app.post(
    '/stand-ins/sms-to-bank',
    { schema: { body: object({ text: text(160) }, { simId: text(40) }) } },
    ({ body }) =>
      bank.post('/sms', {
        text: body.text,
        from: DEMO_SIMS.find(({ id }) => id === body.simId)?.number,
      }),
  );
}
