import {
  boolean,
  count,
  nullable,
  object,
  string,
  time,
} from '../../../platform/schemas.js';

export const user = object({
  id: string,
  phone: string,
  name: string,
  email: nullable(string),
  language: string,
  isMember: boolean,
  memberUntil: nullable(time),
  walletBalancePaise: count,
  createdAt: time,
});

export const tokens = object({ accessToken: string, refreshToken: string });

export const signedIn = object({ ...tokens.properties, user });
