import {
  boolean,
  count,
  object,
  enumOf,
  string,
} from '../../../platform/schemas.js';

const accountFields = {
  bankName: string,
  maskedAccount: string,
  accountType: string,
  hasPin: boolean,
};

export const bank = object({ id: string, name: string });

export const foundAccount = object({
  ...accountFields,
  accountRef: string,
  isLinked: boolean,
});

export const bankLink = object({
  ...accountFields,
  id: string,
  userId: string,
  vpa: string,
  isPrimary: boolean,
});

export const actionResult = object(
  { status: enumOf(['pending', 'success', 'failed']) },
  { code: string, balanceP: count },
);
