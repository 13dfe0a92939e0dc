import {
  boolean,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';

const accountFields = {
  bankId: nullable(string),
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
  mapsNumber: boolean,
});

export const credential = text(8000);
