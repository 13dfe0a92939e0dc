import escapeHtml from 'escape-html';
import { formatRupees } from '../../../rules/money.js';
import { productAppLink, productPath } from '../../../rules/productLink.js';
import { fullTitle } from '../../../rules/titles.js';
import { productsByIds } from '../../domains/catalogue/index.js';
import { found } from '../../platform/errors.js';
import { idParams, string } from '../../platform/schemas.js';

const POLICY =
  "default-src 'none'; img-src 'self' https:; style-src 'unsafe-inline'";

const STYLE = `
  body { margin: 0; background: #faf3e1; color: #1a1a2e; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  header, a { display: block; padding: 16px; background: #1a1a2e; color: #d4b06a; font-weight: 700 }
  header { border-radius: 0 0 18px 18px; font-size: 22px }
  main { max-width: 400px; margin: auto; padding: 16px; overflow-wrap: anywhere }
  img { width: 100%; height: 280px; object-fit: contain; border-radius: 24px; background: #fff }
  h1 { margin: 12px 0 0; font-size: 18px; font-weight: 500 }
  strong { font-size: 28px }
  a { margin-top: 16px; border-radius: 18px; text-decoration: none }
  p { color: #69645e; font-size: 14px }`;

function pageOf(product, publicUrl) {
  const title = escapeHtml(fullTitle(product));
  const isOnSale = product.status === 'active';
  const offer = isOnSale ? formatRupees(product.priceP) : 'Not on sale';
  const [image = ''] = product.images;
  const picture = escapeHtml(image.startsWith('/') ? publicUrl + image : image);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<meta property="og:title" content="${title}">
<meta property="og:description" content="${offer} on Potli">
${picture && `<meta property="og:image" content="${picture}">`}
<style>${STYLE}</style>
<header>Potli</header>
<main>
  ${picture && `<img src="${picture}" alt="">`}
  <h1>${title}</h1>
  <strong>${offer}</strong>
  <a href="${productAppLink(product.id)}">Open in Potli</a>
  <p>${isOnSale ? 'To buy it' : 'For others like it'}, install Potli from your phone’s app store.</p>
</main>
</html>`;
}

/** What a shared link shows in a chat's preview, and to someone without the app. */
export const sharedProductRoute = ctx => ({
  method: 'GET',
  url: productPath(':id'),
  config: { access: 'public' },
  schema: {
    summary: 'The web page behind a shared product’s link',
    params: idParams,
    response: { 200: { content: { 'text/html': { schema: string } } } },
  },
  async handler({ params }, reply) {
    const [product] = await productsByIds(ctx.replica, { ids: [params.id] });
    const page = pageOf(found(product, 'product'), ctx.settings.PUBLIC_URL);
    return reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', POLICY)
      .send(page);
  },
});
