import { LEGAL_TEXTS } from '../../../../rules/legal.js';
import { html, sendPage } from '../../../platform/http/pages.js';

const PATHS = {
  about: '/about',
  ...Object.fromEntries(LEGAL_TEXTS.map(name => [name, `/about/${name}`])),
  deletion: '/delete-account',
};

/** Makes a route's handler from `build(t, request)`, which gives `{title, content, status?}`. */
export const pageHandler = (ctx, build) => async (request, reply) => {
  const { language } = request.query;
  const t = ctx.wordingIn(language);
  const other = language === 'en' ? 'hi' : 'en';
  const links = [
    ...Object.entries(PATHS).map(
      ([name, path]) =>
        html`<a href="${path}?language=${language}"
          >${t(`legal.titles.${name}`)}</a
        >`,
    ),
    html`<a href="?language=${other}" lang="${other}"
      >${ctx.wordingIn(other)('legal.language')}</a
    >`,
  ];
  const { status = 200, ...page } = await build(t, request);
  return sendPage(reply.code(status), { ...page, language, links });
};
