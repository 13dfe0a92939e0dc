import {
  parseAccountNumber,
  parseIfsc,
  parseVpa,
} from '../../../../rules/typedInput.js';
import { badField, conflict, parseField } from '../../../platform/errors.js';
import { id, text } from '../../../platform/schemas.js';
import { customerOf, findPrimaryLink, getLink } from '../bankLinks/index.js';

// A recipient is the `{name, to}` that the payouts adapter takes.

/** The fields with which a request says where money should go. */
export const destinationFields = {
  bankLinkId: id,
  vpa: text(300),
  account: text(40),
  ifsc: text(20),
};

const toLink = ({ vpa, accountRef }) => ({ vpa, accountRef });

async function readDestination(ctx, userId, fields) {
  const given = ['bankLinkId', 'vpa', 'account'].filter(name => fields[name]);
  if (given.length !== 1) {
    throw badField(
      'vpa',
      'badRequest',
      'Give one of bankLinkId, vpa, or account with ifsc.',
    );
  }
  if (fields.bankLinkId) {
    return toLink(await getLink(ctx, userId, fields.bankLinkId));
  }
  return fields.vpa
    ? { vpa: parseField(fields, 'vpa', parseVpa) }
    : {
        account: parseField(fields, 'account', parseAccountNumber),
        ifsc: parseField(fields, 'ifsc', parseIfsc),
      };
}

const named = async (ctx, userId, to) => ({
  name: (await customerOf(ctx, userId)).name,
  to,
});

/** The account holder's `name` is the user's own, unless one is given. */
export async function recipientFrom(ctx, userId, fields, name) {
  if (!ctx.providers.payouts) {
    throw conflict(
      'noPayouts',
      'This shop cannot send money to a bank account.',
    );
  }
  const to = await readDestination(ctx, userId, fields);
  return name ? { name, to } : named(ctx, userId, to);
}

const reachableLink = (ctx, userId) =>
  ctx.providers.payouts && findPrimaryLink(ctx, userId);

/** The user's primary account, if they have one and the shop can pay out. */
export async function primaryRecipient(ctx, userId) {
  const link = await reachableLink(ctx, userId);
  return link && named(ctx, userId, toLink(link));
}

export const canRefundToBank = async (ctx, userId) =>
  Boolean(await reachableLink(ctx, userId));
