import {
  enumOf,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { callerOf, readBinding, startBinding } from './binding.js';

const status = enumOf(['none', 'pending', 'bound', 'expired', 'wrongNumber']);

export function bindingRoutes(app, ctx) {
  app.post(
    '/upi/binding',
    {
      schema: {
        summary:
          'Start verifying this phone. Gives the SMS that it must send from its SIM',
        body: object({ device: text(4000) }),
        response: {
          200: object({ to: string, text: string, expiresAt: time }),
        },
      },
    },
    request => startBinding(ctx, { ...callerOf(request), ...request.body }),
  );

  app.get(
    '/upi/binding',
    {
      schema: {
        summary: 'Whether this sign-in’s phone is verified',
        response: { 200: object({ status }) },
      },
    },
    async request => ({ status: await readBinding(ctx, callerOf(request)) }),
  );
}
