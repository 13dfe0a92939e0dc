import { paymentTitle } from '../../../../rules/paymentTitles.js';
import { LANGUAGES } from '../../../platform/wording.js';
import { getPayment } from './queries.js';

export const titleIn = (ctx, language, payment) =>
  paymentTitle(payment, {
    language,
    t: (purpose, values) =>
      ctx.wordingIn(language)(`paymentTitles.${purpose}`, values),
  });

/** A notice is worded when it is read, so it keeps its payment's title in every language. */
export const noticeTitle = (ctx, payment) =>
  Object.fromEntries(
    LANGUAGES.map(language => [language, titleIn(ctx, language, payment)]),
  );

export const findNoticeTitle = async (ctx, { userId, paymentId }) =>
  noticeTitle(ctx, await getPayment(ctx, userId, paymentId));
