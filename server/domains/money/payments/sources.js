import {
  dearestEmiRates,
  emiPlan,
  isDown,
} from '../../../../rules/payMethods.js';
import { UPI_APPS } from '../../../../rules/upiApps.js';
import { together } from '../../../platform/database/index.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { findPrimaryLink, getLink, requireBound } from '../bankLinks/index.js';

async function payingLink(ctx, userId, bankLinkId) {
  const link = await (bankLinkId
    ? getLink(ctx, userId, bankLinkId)
    : findPrimaryLink(ctx, userId));
  if (!link || !ctx.providers.upi) {
    throw conflict('noBankLink', 'Link a bank account to pay by UPI.');
  }
  return link;
}

async function upiSource(
  ctx,
  { userId, caller, bankLinkId, upiApp, platform },
) {
  if (upiApp) {
    return {
      shown: { label: UPI_APPS[upiApp]?.name, upiApp },
      forBank: { upiApp, platform },
    };
  }
  const [link, callBank] = await together(
    payingLink(ctx, userId, bankLinkId),
    requireBound(ctx, caller),
  );
  const { id, accountRef, bankId, bankName, maskedAccount, vpa } = link;
  return {
    shown: { label: `${bankName} ${maskedAccount}`, vpa, bankLinkId: id },
    forBank: { accountRef },
    bankId,
    callBank,
  };
}

async function cardSource({ db }, { userId, cardId, saveCard = false }) {
  if (!cardId) {
    return { shown: {}, forBank: { saveCard } };
  }
  const { token, network, last4, issuer } = found(
    await db.one`select * from saved_cards where user_id = ${userId} and id = ${cardId}`,
    'card',
  );
  return {
    shown: { label: `${network} ••${last4}`, cardId },
    forBank: { cardToken: token },
    bankId: issuer,
  };
}

/** While the card's issuer is not known, the plan shown is the dearest that it could be. */
async function emiSource(ctx, request, { emi }) {
  const card = await cardSource(ctx, request);
  const { emiMonths: months, amountP, walletP } = request;
  if (!months) {
    return card;
  }
  const issuer = card.bankId ?? request.emiIssuer;
  const principalP = amountP - walletP;
  const rate = dearestEmiRates(
    emi.filter(
      plan =>
        plan.issuer === (issuer ?? plan.issuer) && plan.minP <= principalP,
    ),
  ).find(plan => plan.months === months);
  if (!rate) {
    throw badField(
      'emiMonths',
      'badEmiMonths',
      'The bank does not offer EMI on this amount over that many months.',
    );
  }
  return {
    shown: { ...card.shown, emi: { ...emiPlan(principalP, rate), issuer } },
    forBank: { ...card.forBank, emi: { months, issuer } },
    bankId: issuer,
  };
}

async function netBankingSource(_ctx, { bankId }, { banks }) {
  const bank = banks.find(({ id }) => id === bankId);
  if (bankId && !bank) {
    throw badField('bankId', 'badBank', 'Choose a bank from the list.');
  }
  return { shown: { label: bank?.name, bankId }, forBank: { bankId }, bankId };
}

const SOURCES = {
  upi: upiSource,
  card: cardSource,
  emi: emiSource,
  netbanking: netBankingSource,
};

/**
 * The account, app or card that pays: what the receipt shows of it, and what the partner is told.
 * A linked account also gives `callBank`, for the bound phone.
 */
export async function findSource(ctx, request, gatewayOptions) {
  const { method } = request;
  const source = await SOURCES[method](ctx, request, gatewayOptions);
  if (gatewayOptions && isDown(gatewayOptions.down, method, source.bankId)) {
    throw conflict(
      'methodDown',
      'That bank or way to pay is not working just now. Choose another.',
    );
  }
  return source;
}
