import formBody from '@fastify/formbody';
import escapeHtml from 'escape-html';
import { string } from '../schemas.js';

class Markup extends String {}

const render = value =>
  [value]
    .flat()
    .map(part => (part instanceof Markup ? part : escapeHtml(part || '')))
    .join('');

/** A template whose values stay text, unless they came from `html` themselves. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(render)));

const HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
};

const STYLE = new Markup(`
  * { box-sizing: border-box }
  body { margin: 0; background: #faf3e1; color: #1a1a2e; font: 16px/1.6 system-ui, sans-serif }
  header { padding: 16px; border-radius: 0 0 18px 18px; background: #1a1a2e; color: #d4b06a; font-size: 22px; font-weight: 700; text-align: center }
  main, nav { max-width: 640px; margin: auto; padding: 16px; overflow-wrap: anywhere }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; border-top: 1px solid #d4b06a66 }
  nav a { padding: 12px 0 }
  h1 { font-size: 26px; line-height: 1.35 }
  h2 { margin: 24px 0 4px; font-size: 18px }
  p { margin: 4px 0 12px }
  a { color: #7a6020 }
  dl { display: grid; grid-template-columns: 4.5em 1fr; gap: 8px 16px; margin: 8px 0; padding: 16px; border-radius: 18px; background: #fff }
  dt { color: #69645e }
  dd { margin: 0 }
  label { display: block; margin-top: 16px; font-weight: 500 }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; font: inherit }
  input { border: 1.5px solid #69645e; border-radius: 12px }
  button { margin: 16px 0; border: 0; border-radius: 18px; background: #1a1a2e; color: #d4b06a; font-weight: 700; cursor: pointer }
  .danger { background: #b91c1c; color: #fff }
  .lines { white-space: pre-line }
  [role=alert] { padding: 12px 16px; border-radius: 12px; background: #fee2e2; color: #b91c1c }`);

/** The options of a route that gives anyone a web page. */
export const pageRoute = (summary, request) => ({
  config: { access: 'public' },
  schema: {
    summary,
    ...request,
    response: { 200: { content: { 'text/html': { schema: string } } } },
  },
});

/** Only the routes that `addRoutes(scope)` adds take a browser's form. */
export const withForms = (app, addRoutes) =>
  app.register(async scope => {
    await scope.register(formBody);
    addRoutes(scope);
  });

/** Sends `content` in Potli's look, with no script. */
export function sendPage(reply, { language, title, content, links }) {
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · Potli</title>
      <style>
        ${STYLE}
      </style>
      <header>Potli</header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
      ${links && html`<nav>${links}</nav>`}
    </html>`;
  return reply.headers(HEADERS).send(String(page));
}
