import { email, str } from 'envalid';
import { LEGAL_TEXTS } from '../../../rules/legal.js';
import { sellerOf } from '../../domains/commerce/index.js';
import { fileNameOf, textOf, textsInFolder } from './texts.js';

const unset = { default: undefined };

const CONTACTS = {
  CUSTOMER_CARE_PHONE: str(unset),
  CUSTOMER_CARE_EMAIL: email(unset),
  GRIEVANCE_OFFICER_NAME: str(unset),
  GRIEVANCE_OFFICER_POST: str(unset),
  GRIEVANCE_OFFICER_PHONE: str(unset),
  GRIEVANCE_OFFICER_EMAIL: email(unset),
  PAYMENT_PROVIDER_NAME: str(unset),
  PAYMENT_PROVIDER_CONTACT: str(unset),
};

export const legalSettings = {
  ...CONTACTS,
  LEGAL_TEXTS_DIR: textsInFolder(unset),
};

export function shopOf(ctx) {
  const given = name => ctx.settings[name] ?? null;
  return {
    seller: sellerOf(ctx),
    customerCare: {
      phone: given('CUSTOMER_CARE_PHONE'),
      email: given('CUSTOMER_CARE_EMAIL'),
    },
    grievanceOfficer: {
      name: given('GRIEVANCE_OFFICER_NAME'),
      post: given('GRIEVANCE_OFFICER_POST'),
      phone: given('GRIEVANCE_OFFICER_PHONE'),
      email: given('GRIEVANCE_OFFICER_EMAIL'),
    },
    paymentProvider: {
      name: given('PAYMENT_PROVIDER_NAME'),
      contact: given('PAYMENT_PROVIDER_CONTACT'),
    },
  };
}

export function warnOfMissing(ctx) {
  const missing = [
    ...['SELLER_NAME', 'SELLER_ADDRESS', ...Object.keys(CONTACTS)].filter(
      name => !ctx.settings[name],
    ),
    ...LEGAL_TEXTS.filter(name => !textOf(ctx, name, 'en')).map(
      name => `${fileNameOf(name, 'en')} in LEGAL_TEXTS_DIR`,
    ),
  ];
  if (missing.length > 0) {
    ctx.log.warn(
      { missing },
      'the law wants these shown to shoppers, and they are not set: see docs/legal.md',
    );
  }
}
