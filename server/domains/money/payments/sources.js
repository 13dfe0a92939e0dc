import { emiPlan } from '../../../../rules/payMethods.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { findPrimaryLink, getLink } from '../bankLinks/index.js';

async function upiSource(ctx, userId, { bankLinkId }) {
  const link = await (bankLinkId
    ? getLink(ctx, userId, bankLinkId)
    : findPrimaryLink(ctx, userId));
  if (!link) {
    throw conflict('noBankLink', 'Link a bank account to pay by UPI.');
  }
  const { id, accountRef, bankName, maskedAccount, vpa } = link;
  return {
    shown: { label: `${bankName} ${maskedAccount}`, vpa, bankLinkId: id },
    forBank: { accountRef },
  };
}

async function cardSource({ db }, userId, { cardId, saveCard = false }) {
  if (!cardId) {
    return { shown: {}, forBank: { saveCard } };
  }
  const { token, network, last4 } = found(
    await db.one`select * from saved_cards where user_id = ${userId} and id = ${cardId}`,
    'card',
  );
  return {
    shown: { label: `${network} ••${last4}`, cardId },
    forBank: { cardToken: token },
  };
}

async function emiSource(ctx, userId, request, { emiRates }) {
  const { shown, forBank } = await cardSource(ctx, userId, request);
  const { emiMonths, amountP, walletP } = request;
  const rate = emiRates?.find(({ months }) => months === emiMonths);
  if (emiMonths && !rate) {
    throw badField(
      'emiMonths',
      'badEmiMonths',
      'The bank does not offer EMI over that many months.',
    );
  }
  return {
    shown: { ...shown, emi: rate && emiPlan(amountP - walletP, rate) },
    forBank: { ...forBank, emiMonths },
  };
}

async function netBankingSource(_ctx, _userId, { bankId }, { banks }) {
  const bank = banks?.find(({ id }) => id === bankId);
  if (bankId && !bank) {
    throw badField('bankId', 'badBank', 'Choose a bank from the list.');
  }
  return { shown: { label: bank?.name, bankId }, forBank: { bankId } };
}

const SOURCES = {
  upi: upiSource,
  card: cardSource,
  emi: emiSource,
  netbanking: netBankingSource,
};

/** The account or card that pays: what the receipt shows of it, and what the bank is told. */
export const findSource = (ctx, userId, request, bankOffers) =>
  SOURCES[request.method](ctx, userId, request, bankOffers);
