import { parseMobile, parseSignInCode } from '../../../../rules/index.js';
import {
  findUserByPhone,
  redeemCode,
  refuseIfDormant,
  sendCode,
  typedCode,
  typedPhone,
} from '../../../domains/identity/index.js';
import { ApiError, found, parseField } from '../../../platform/errors.js';
import { html, pageRoute } from '../../../platform/http/pages.js';
import { object } from '../../../platform/schemas.js';
import { deleteAccount } from '../../accountDeletion/deleting.js';
import { languageQuery } from '../routes.js';
import { pageHandler } from './layout.js';

// Any other refusal is shown in the server's own words.
const WORDED_REFUSALS = [
  'accountDormant',
  'badCode',
  'badMobile',
  'codeExpired',
  'notFound',
  'nowhereToPayOut',
  'wrongCode',
];

const phoneForm = (t, phone) =>
  html`<p>${t('deletionPage.erased')}</p>
    <p>${t('deletionPage.kept')}</p>
    <p>${t('deletionPage.wallet')}</p>
    <form method="post">
      <label for="phone">${t('deletionPage.phone')}</label>
      <input
        id="phone"
        name="phone"
        value="${phone}"
        type="tel"
        autocomplete="tel"
        maxlength="40"
        required
      />
      <button>${t('deletionPage.sendCode')}</button>
    </form>`;

const codeForm = (t, phone) =>
  html`<form method="post">
    <p>${t('deletionPage.codeSent', { phone })}</p>
    <input name="phone" value="${phone}" type="hidden" />
    <label for="code">${t('deletionPage.code')}</label>
    <input
      id="code"
      name="code"
      inputmode="numeric"
      autocomplete="one-time-code"
      maxlength="20"
      required
    />
    <button class="danger">${t('deletionPage.delete')}</button>
  </form>`;

async function takeStep(ctx, t, { body, query, ip }) {
  const phone = parseField(body, 'phone', parseMobile);
  if (body.code === undefined) {
    await sendCode(ctx, phone, { address: ip, language: query.language });
    return { content: codeForm(t, phone) };
  }
  await redeemCode(ctx, phone, parseField(body, 'code', parseSignInCode));
  const user = found(await findUserByPhone(ctx, phone), 'account');
  await refuseIfDormant(ctx, user);
  const outcome = await deleteAccount(ctx, user.id);
  return {
    title: t(`deletionPage.${outcome}.title`),
    content: html`<p>${t(`deletionPage.${outcome}.text`)}</p>`,
  };
}

function refusalPage(t, { phone }, error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
  const { status, message, details } = error;
  const code = details.obstacles?.[0] ?? error.code;
  const words = WORDED_REFUSALS.includes(code)
    ? t(`deletionPage.refusals.${code}`)
    : message;
  const form = ['badCode', 'wrongCode'].includes(code) ? codeForm : phoneForm;
  return {
    status,
    content: [html`<p role="alert">${words}</p>`, form(t, phone)],
  };
}

/** Google Play wants a way to delete an account that does not need the app. */
export function deletionPages(app, ctx) {
  const handler = build =>
    pageHandler(ctx, async (t, request) => ({
      title: t('legal.titles.deletion'),
      ...(await build(t, request)),
    }));

  app.get(
    '/delete-account',
    pageRoute('The web page for deleting an account', {
      querystring: languageQuery,
    }),
    handler(t => ({ content: phoneForm(t) })),
  );

  app.post(
    '/delete-account',
    pageRoute('Send a code or, given the code, delete the number’s account', {
      querystring: languageQuery,
      body: object({ phone: typedPhone }, { code: typedCode }),
    }),
    handler((t, request) =>
      takeStep(ctx, t, request).catch(error =>
        refusalPage(t, request.body, error),
      ),
    ),
  );
}
