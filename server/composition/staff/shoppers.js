import { describeUser, getUser } from '../../domains/identity/index.js';
import {
  boolean,
  count,
  nullable,
  object,
  string,
} from '../../platform/schemas.js';

/** A deleted or detached account has no phone. */
export const shopperSchema = object(
  { name: string, phone: nullable(string) },
  {
    id: string,
    email: nullable(string),
    isEmailConfirmed: boolean,
    isMember: boolean,
    walletBalancePaise: count,
  },
);

export const getShopper = async (ctx, userId) =>
  describeUser(ctx, await getUser(ctx, userId));
