import { PURPOSES } from '../../../../rules/paymentPurposes.js';
import { methodRefusal } from '../../../../rules/payMethods.js';
import { badField } from '../../../platform/errors.js';

/** Those of a purpose's methods that this shop's adapters and settings allow. */
export function offeredMethods({ providers, settings }, purposeName) {
  const { methods, goesToPayee, isOwnGoods } = PURPOSES[purposeName];
  return methods.filter(method =>
    method === 'wallet'
      ? isOwnGoods || !settings.WALLET_OWN_GOODS_ONLY
      : providers[goesToPayee ? 'upi' : 'gateway'],
  );
}

/** Cash needs no partner, and is recorded only at delivery. */
export const canPayOrdersBy = (ctx, method) =>
  method === 'cod' || offeredMethods(ctx, 'order').includes(method);

const notAllowed = (field, message) =>
  badField(field, 'methodNotAllowed', message);

/** Settles how a request's amount divides between the wallet and one other method. */
export function divide(ctx, request) {
  const { amountP, method, purpose, upiApp } = request;
  const offered = offeredMethods(ctx, purpose);
  const walletP = request.walletP || (method === 'wallet' ? amountP : 0);
  if (!offered.includes(method)) {
    throw notAllowed('method', 'That method cannot pay for this.');
  }
  if (walletP > 0 && !offered.includes('wallet')) {
    throw notAllowed('walletP', 'The wallet cannot pay for this.');
  }
  if (upiApp && (method !== 'upi' || PURPOSES[purpose].goesToPayee)) {
    throw notAllowed('upiApp', 'Another UPI app cannot pay for this.');
  }
  if (walletP > amountP || (method === 'wallet' && walletP < amountP)) {
    throw badField(
      'walletP',
      'badWalletPart',
      'The wallet’s part does not fit the amount.',
    );
  }
  if (walletP === amountP) {
    return { method: 'wallet', walletP };
  }
  const refusal = methodRefusal(method, amountP - walletP);
  if (refusal) {
    throw badField('method', refusal.code, refusal.message);
  }
  return { method, walletP };
}
