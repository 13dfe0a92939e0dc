import {
  count,
  enumOf,
  id,
  idParams,
  object,
  string,
} from '../../../platform/schemas.js';
import { prepareAction, submitAction } from './actions.js';
import { callerOf } from './binding.js';
import { countBankRequest } from './limits.js';
import { credential } from './schemas.js';

const sixDigits = { ...string, pattern: '^[0-9]{6}$' };

const action = enumOf(['balance', 'setPin', 'changePin']);
const proof = object(
  {},
  {
    cardLast6: sixDigits,
    cardExpiry: { ...string, pattern: '^(0[1-9]|1[0-2])/[0-9]{2}$' },
    aadhaarFirst6: sixDigits,
  },
);

const result = object(
  { status: enumOf(['success', 'failed']) },
  { code: string, balanceP: count },
);

const actionIn = ({ params, body: { action: kind, ...rest } }) => ({
  linkId: params.id,
  kind,
  ...rest,
});

export function actionRoutes(app, ctx) {
  app.post(
    '/bank-links/:id/actions',
    {
      preHandler: countBankRequest(ctx),
      schema: {
        summary:
          'Get the PIN pad’s challenge, to check the balance or to set or change the PIN',
        params: idParams,
        body: object({ action }, { proof }),
        response: {
          200: object({ id: string, challenge: string }, { url: string }),
        },
      },
    },
    request => prepareAction(ctx, callerOf(request), actionIn(request)),
  );

  app.post(
    '/bank-links/:id/actions/:actionId',
    {
      preHandler: countBankRequest(ctx),
      schema: {
        summary: 'Send the PIN pad’s credential for that action',
        params: object({ id, actionId: id }),
        body: object({ action, credential }, { proof }),
        response: { 200: result },
      },
    },
    request =>
      submitAction(ctx, callerOf(request), {
        ...actionIn(request),
        id: request.params.actionId,
      }),
  );
}
