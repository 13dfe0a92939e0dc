import { parseMobile } from '../../../../rules/index.js';
import { tryParse } from '../../../../rules/tryParse.js';
import {
  listUsersOfPhone,
  sessionFields,
  typedPhone,
} from '../../../domains/identity/index.js';
import { messageTextSchema as reason } from '../../../domains/support/index.js';
import {
  array,
  boolean,
  enumOf,
  id,
  idParams,
  listOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';
import { forStaff } from '../access.js';
import { actionSchema } from '../log/actions.js';
import { shopperSchema } from '../shoppers.js';
import {
  accountDetail,
  describeAccount,
  reopen,
  restore,
  signOutPhone,
} from './actions.js';

const accountFields = {
  ...shopperSchema.properties,
  standing: enumOf(['active', 'dormant', 'detached', 'deleted']),
  formerPhone: nullable(string),
  createdAt: time,
  lastActiveAt: nullable(time),
  detachedAt: nullable(time),
};

const detail = object({
  ...accountFields,
  sessions: array(object(sessionFields)),
  actions: array(actionSchema),
});

const ACTIONS = {
  'sign-out': {
    summary: 'Sign one of a shopper’s phones out',
    body: object({ sessionId: id }),
    act: signOutPhone,
  },
  reopen: {
    summary: 'Let a code open a dormant account again',
    body: object({ reason }),
    act: reopen,
  },
  restore: {
    summary: 'Put a detached account on its owner’s number',
    body: object({ phone: typedPhone, reason }, { detachOther: boolean }),
    act: restore,
  },
};

export function shopperAccountRoutes(app, ctx) {
  app.get(
    '/staff/shoppers',
    forStaff('A mobile number’s account, then those detached from it', {
      querystring: object({}, { q: text(100, 0) }),
      reply: listOf(object(accountFields)),
    }),
    async ({ query }) => {
      const phone = tryParse(parseMobile, query.q).value;
      const users = phone ? await listUsersOfPhone(ctx, phone) : [];
      return {
        items: await Promise.all(users.map(user => describeAccount(ctx, user))),
      };
    },
  );

  app.get(
    '/staff/shoppers/:id',
    forStaff('An account, its phones and what staff did to it', {
      params: idParams,
      reply: detail,
    }),
    ({ params }) => accountDetail(ctx, params.id),
  );

  for (const [name, { summary, body, act }] of Object.entries(ACTIONS)) {
    app.post(
      `/staff/shoppers/:id/${name}`,
      forStaff(summary, { params: idParams, body, reply: detail }),
      request => act(ctx, request.staff, request.params.id, request.body),
    );
  }
}
