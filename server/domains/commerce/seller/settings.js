import { makeValidator, str } from 'envalid';
import { parseGstin } from '../../../../rules/gstin.js';
import { OperatorError } from '../../../platform/errors.js';

const gstin = makeValidator(parseGstin);

const fssaiLicence = makeValidator(text => {
  const digits = text.replace(/\s/g, '');
  if (!/^\d{14}$/.test(digits)) {
    throw new Error('must have 14 digits');
  }
  return digits;
});

export const settings = {
  SELLER_NAME: str({ default: undefined }),
  SELLER_ADDRESS: str({ default: undefined }),
  SELLER_GSTIN: gstin({ default: undefined }),
  FSSAI_LICENCE: fssaiLicence({ default: undefined }),
};

/** Whatever the operator has not set is null. */
export const sellerOf = ctx => ({
  name: ctx.settings.SELLER_NAME ?? null,
  address: ctx.settings.SELLER_ADDRESS ?? null,
  gstin: ctx.settings.SELLER_GSTIN ?? null,
  fssaiLicence: ctx.settings.FSSAI_LICENCE ?? null,
});

/** A tax invoice can never be corrected, so none may be issued without these. */
export function requireWholeSeller(ctx) {
  const seller = sellerOf(ctx);
  if (seller.gstin && !(seller.name && seller.address)) {
    throw new OperatorError(
      'With SELLER_GSTIN, set SELLER_NAME and SELLER_ADDRESS too. Every tax invoice must carry them.',
    );
  }
}
