import { isDown, methodRefusal } from '@potli/rules/payMethods.js';
import { Platform } from 'react-native';
import {
  byId,
  cardSource,
  plansFor,
  sourcesFor,
  upiSource,
  working,
} from './paySources';

const IN_ORDER_SHOWN = ['upi', 'card', 'netbanking', 'cod', 'emi'];

function refusalOf(method, { walletP, restP }, sources) {
  if (method === 'cod' && walletP > 0) {
    return { code: 'codWithWallet' };
  }
  if (isDown(sources.down, method)) {
    return { code: 'isDown' };
  }
  const hasNoPlan = method === 'emi' && plansFor(restP, sources).length === 0;
  return (
    methodRefusal(method, restP) ?? (hasNoPlan ? { code: 'noEmiPlan' } : null)
  );
}

/**
 * How an amount will be paid, from GET /payment-options and what the user has `picked` so far.
 * `phone` is `{upiApps, canLink}`: the apps installed, and whether it can pay from a linked account.
 */
export function workOutChoice(
  options,
  { purpose, amountP, preferred, refusals, phone },
  picked,
) {
  const sources = sourcesFor(purpose, options, phone);
  const methods = [
    ...(options.methods[purpose] ?? []),
    ...(purpose === 'order' ? ['cod'] : []),
  ];
  const usual = preferred ?? options.last?.method;
  const { bankId, cardId, upiApp } = options.last?.source ?? {};
  const picks = {
    usesWallet: usual === 'wallet',
    method: usual,
    bankId,
    cardId,
    upiApp,
    ...picked,
  };
  const takesWallet = methods.includes('wallet') && options.walletP > 0;
  const walletP =
    takesWallet && picks.usesWallet ? Math.min(options.walletP, amountP) : 0;
  const parts = { walletP, restP: amountP - walletP };
  // While the wallet pays it all, the other methods are offered in its place.
  const asked = parts.restP ? parts : { walletP: 0, restP: amountP };
  const offered = IN_ORDER_SHOWN.filter(name => methods.includes(name)).map(
    name => ({
      name,
      refusal: refusalOf(name, asked, sources) ?? refusals?.[name] ?? null,
    }),
  );
  const wanted = offered.find(({ name }) => name === picks.method);
  const other =
    wanted?.refusal === null ? wanted : offered.find(({ refusal }) => !refusal);
  const method = walletP > 0 && parts.restP === 0 ? 'wallet' : other?.name;
  const plans = plansFor(asked.restP, sources);
  const plan = plans.find(
    ({ issuer, months }) =>
      issuer === picks.emiIssuer && months === picks.emiMonths,
  );
  return {
    ...sources,
    ...parts,
    ...upiSource(picks, sources, phone),
    ...cardSource(picks, sources, method === 'emi' && plan),
    canLink: phone.canLink,
    takesWallet,
    offered,
    ruledOut: wanted?.refusal && parts.restP > 0 ? wanted : undefined,
    method,
    bank: byId(working(sources.banks), picks.bankId),
    plans,
    plan,
  };
}

/** What was picked for an earlier payment. */
export const picksOf = ({ method, walletP, source }) => ({
  method,
  usesWallet: walletP > 0,
  bankLinkId: source.bankLinkId,
  emiMonths: source.emi?.months,
  emiIssuer: source.emi?.issuer,
  ...(source.bankId && { bankId: source.bankId }),
  ...(method === 'upi' && { upiApp: source.upiApp ?? null }),
  ...(['card', 'emi'].includes(method) && { cardId: source.cardId ?? null }),
});

/** A choice as the fields of POST /payments. */
export function paymentFields(choice) {
  const { method, walletP, upiApp, bankLink, card, saveCard, bank, plan } =
    choice;
  const byCard = card ? { cardId: card.id } : { saveCard };
  const platform = Platform.select({ android: 'android', ios: 'ios' });
  const source = {
    upi: upiApp ? { upiApp, platform } : { bankLinkId: bankLink?.id },
    card: byCard,
    emi: { ...byCard, emiMonths: plan?.months, emiIssuer: plan?.issuer },
    netbanking: { bankId: bank?.id },
  };
  return { method, ...(walletP > 0 && { walletP }), ...source[method] };
}
