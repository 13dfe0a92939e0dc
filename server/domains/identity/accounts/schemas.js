import {
  boolean,
  count,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

export const user = object({
  id: string,
  phone: string,
  name: string,
  email: nullable(string),
  isEmailConfirmed: boolean,
  language: string,
  isMember: boolean,
  memberUntil: nullable(time),
  walletBalancePaise: count,
  createdAt: time,
});

export const tokens = object({ accessToken: string, refreshToken: string });

export const signedIn = object({ ...tokens.properties, user });

export const typedPhone = text(40);
export const typedCode = text(20);
export const pass = text(200);

/** What a sign-in may say of its phone, for the list of sessions. */
export const device = { deviceName: text(80, 0) };

export const sessionFields = {
  id: string,
  deviceName: string,
  createdAt: time,
  lastUsedAt: time,
};
