import { emiPlan, methodRefusal } from '@potli/rules/payMethods.js';

const IN_ORDER_SHOWN = ['upi', 'card', 'netbanking', 'cod', 'emi'];

const byId = (items, id) => items.find(item => item.id === id);

function refusalOf(method, { walletP, restP }, { emiRates }) {
  if (method === 'cod' && walletP > 0) {
    return { code: 'codWithWallet' };
  }
  if (method === 'emi' && emiRates.length === 0) {
    return { code: 'providerUnavailable' };
  }
  return methodRefusal(method, restP);
}

/** How an amount will be paid, from GET /payment-options and what the user has `picked` so far. */
export function workOutChoice(
  options,
  { amountP, methods, preferred, refusals },
  picked,
) {
  const { last } = options;
  const usual = preferred ?? last?.method;
  const picks = {
    usesWallet: usual === 'wallet',
    method: usual,
    bankId: last?.source.bankId,
    ...picked,
  };
  const usesWallet = methods.includes('wallet') && picks.usesWallet;
  const walletP = usesWallet ? Math.min(options.walletP, amountP) : 0;
  const parts = { walletP, restP: amountP - walletP };
  const offered = IN_ORDER_SHOWN.filter(name => methods.includes(name)).map(
    name => ({
      name,
      refusal:
        refusalOf(
          name,
          parts.restP ? parts : { walletP: 0, restP: amountP },
          options,
        ) ??
        refusals?.[name] ??
        null,
    }),
  );
  const open = offered
    .filter(({ refusal }) => !refusal)
    .map(({ name }) => name);
  const other = open.includes(picks.method) ? picks.method : open[0];
  const plans = options.emiRates.map(rate => emiPlan(parts.restP, rate));
  const usualCard =
    byId(options.cards, last?.source.cardId) ?? options.cards[0];
  return {
    ...parts,
    offered,
    ruledOut: offered.find(
      ({ name, refusal }) =>
        name === picks.method && refusal && parts.restP > 0,
    ),
    plans,
    method: walletP > 0 && parts.restP === 0 ? 'wallet' : other,
    bankLink:
      byId(options.bankLinks, picks.bankLink?.id ?? picks.bankLinkId) ??
      picks.bankLink ??
      options.bankLinks[0],
    card: 'cardId' in picks ? byId(options.cards, picks.cardId) : usualCard,
    saveCard: Boolean(picks.saveCard),
    bank: byId(options.banks, picks.bankId),
    plan: plans.find(({ months }) => months === picks.emiMonths),
  };
}

/** What was picked for an earlier payment. */
export const picksOf = ({ method, walletP, source }) => ({
  method,
  usesWallet: walletP > 0,
  bankLinkId: source.bankLinkId,
  emiMonths: source.emi?.months,
  ...(source.bankId && { bankId: source.bankId }),
  ...(['card', 'emi'].includes(method) && { cardId: source.cardId }),
});

/** A choice as the fields of POST /payments. */
export function paymentFields({
  method,
  walletP,
  bankLink,
  card,
  saveCard,
  bank,
  plan,
}) {
  const byCard = card ? { cardId: card.id } : { saveCard };
  const source = {
    upi: { bankLinkId: bankLink?.id },
    card: byCard,
    emi: { ...byCard, emiMonths: plan?.months },
    netbanking: { bankId: bank?.id },
  };
  return { method, ...(walletP > 0 && { walletP }), ...source[method] };
}
