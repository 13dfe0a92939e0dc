import {
  html,
  pageRoute,
  sendPage,
  withForms,
} from '../../../../platform/http/pages.js';
import { object } from '../../../../platform/schemas.js';
import { pass, user as userSchema } from '../schemas.js';
import { describeUser, getUser } from '../users.js';
import {
  askToConfirm,
  confirmAddress,
  CONFIRMATION_PATH,
  findAsked,
  lastDigitsOf,
} from './confirmation.js';

function pageFor(ctx, asked) {
  const language = asked?.language ?? 'en';
  const t = ctx.wordingIn(language);
  if (!asked || asked.isConfirmed) {
    const state = asked ? 'done' : 'expired';
    return {
      language,
      title: t(`confirmEmail.${state}.title`),
      content: html`<p>${t(`confirmEmail.${state}.text`, asked)}</p>`,
    };
  }
  const values = { ...asked, digits: lastDigitsOf(asked.phone) };
  return {
    language,
    title: t('confirmEmail.title'),
    content: html`<form method="post">
      <p>${t('confirmEmail.question', values)}</p>
      <button>${t('confirmEmail.action')}</button>
    </form>`,
  };
}

// Opening the link changes nothing, since mail scanners open links too.
function pageRoutes(app, ctx) {
  const querystring = object({ pass });

  app.get(
    CONFIRMATION_PATH,
    pageRoute('The page behind the link that confirms an e-mail address', {
      querystring,
    }),
    async ({ query }, reply) =>
      sendPage(reply, pageFor(ctx, await findAsked(ctx, query.pass))),
  );

  app.post(
    CONFIRMATION_PATH,
    pageRoute('Confirm an e-mail address', { querystring }),
    async ({ query }, reply) => {
      const asked = await findAsked(ctx, query.pass);
      if (asked) {
        await confirmAddress(ctx, asked);
      }
      const confirmed = asked && { ...asked, isConfirmed: true };
      return sendPage(reply, pageFor(ctx, confirmed));
    },
  );
}

export function emailRoutes(app, ctx) {
  withForms(app, scope => pageRoutes(scope, ctx));

  app.post(
    '/me/email-confirmation',
    {
      schema: {
        summary: 'Send the link that confirms the profile’s address again',
        response: { 200: userSchema },
      },
    },
    async ({ userId }) => {
      const user = await getUser(ctx, userId);
      if (user.givenEmail && !user.email) {
        await askToConfirm(ctx, user, user.givenEmail);
      }
      return describeUser(ctx, user);
    },
  );
}
