import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { emiPlan, isDown } from '@potli/rules/payMethods.js';

export const byId = (items, id) => items.find(item => item.id === id);
export const working = items => items.filter(item => !item.isDown);

/** The user's accounts and cards and the gateway's banks, each marked if it is down. */
export function sourcesFor(purpose, options, phone) {
  const down = PURPOSES[purpose].goesToPayee ? [] : options.down;
  const mark = (items, method, bankKey) =>
    items.map(item => ({
      ...item,
      isDown: isDown(down, method, item[bankKey]),
    }));
  return {
    down,
    bankLinks: phone.canLink ? mark(options.bankLinks, 'upi', 'bankId') : [],
    cards: mark(options.cards, 'card', 'issuer'),
    banks: mark(options.banks, 'netbanking', 'id'),
    emi: working(mark(options.emi, 'emi', 'issuer')),
    upiApps: PURPOSES[purpose].goesToPayee
      ? []
      : options.upiApps.filter(id => id === 'qr' || phone.upiApps.includes(id)),
  };
}

export const plansFor = (amountP, { emi, banks }) =>
  emi
    .filter(({ minP }) => minP <= amountP)
    .map(rate => ({
      ...emiPlan(amountP, rate),
      issuer: rate.issuer,
      issuerName: byId(banks, rate.issuer)?.name ?? rate.issuer,
    }));

/** A picked `upiApp` of null means a linked account. Unpicked, it is the quickest way that is ready. */
export function upiSource(picks, { bankLinks, upiApps }, phone) {
  const usable = working(bankLinks);
  const bankLink = byId(usable, picks.bankLinkId) ?? usable[0];
  const mayLink = phone.canLink && bankLinks.length === 0;
  if (upiApps.includes(picks.upiApp)) {
    return { bankLink, upiApp: picks.upiApp };
  }
  const isByLink =
    bankLink || (mayLink && (picks.upiApp === null || upiApps[0] === 'qr'));
  return { bankLink, upiApp: isByLink ? undefined : upiApps[0] };
}

/** A plan is its issuer's, so only that bank's cards can take it. */
export function cardSource(picks, { cards: all }, plan) {
  const cards = plan
    ? all.filter(({ issuer }) => (issuer ?? plan.issuer) === plan.issuer)
    : all;
  const usable = working(cards);
  return {
    cards,
    card:
      picks.cardId === null
        ? undefined
        : (byId(usable, picks.cardId) ?? usable[0]),
    saveCard: Boolean(picks.saveCard),
  };
}
