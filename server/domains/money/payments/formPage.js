import { randomUUID } from 'node:crypto';
import { found } from '../../../platform/errors.js';
import { html } from '../../../platform/http/pages.js';
import { sameSecret } from '../../../platform/signing.js';

/** An app can only open an address, so a gateway's form gets a page of ours that posts it. */
export function asAddress({ settings }, payment, next) {
  if (!next?.fields) {
    return next;
  }
  const key = randomUUID();
  return {
    url: `${settings.PUBLIC_URL}/bank/forms/${payment.id}/${key}`,
    key,
    form: next,
  };
}

const hiddenField = ([name, value]) =>
  html`<input type="hidden" name="${name}" value="${String(value)}" />`;

export async function formPage(ctx, { id, key }) {
  const { nextAction, language } =
    (await ctx.db.one`
      select next_action, language from payments p join user_profiles u on u.id = p.user_id
      where p.id = ${id}`) ?? {};
  const { url, fields } = found(
    nextAction?.form && sameSecret(key, nextAction.key) && nextAction.form,
    'page',
  );
  const label = ctx.wordingIn(language)('gatewayForm.continue');
  // A field named "submit" would hide the form's own method.
  const page = html`<!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${label}</title>
      <form method="post" action="${url}">
        ${Object.entries(fields).map(hiddenField)}
        <noscript><button>${label}</button></noscript>
      </form>
      <script>
        HTMLFormElement.prototype.submit.call(document.forms[0]);
      </script>
    </html>`;
  return String(page);
}
