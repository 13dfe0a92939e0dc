import { contactLink, knownFacts } from '../../../../rules/legal.js';
import { html, pageRoute } from '../../../platform/http/pages.js';
import { languageQuery, textParams } from '../routes.js';
import { shopOf } from '../shop.js';
import { documentOf } from '../texts.js';
import { pageHandler } from './layout.js';

function factRow(t, [fact, value]) {
  const href = contactLink(fact, value);
  return html`<dt>${t(`legal.facts.${fact}`)}</dt>
    <dd>${href ? html`<a href="${href}">${value}</a>` : value}</dd>`;
}

const partySection = (t, [party, facts]) =>
  html`<h2>${t(`legal.parties.${party}`)}</h2>
    <dl>${facts.map(fact => factRow(t, fact))}</dl>`;

const blockIn =
  language =>
  ({ text, isHeading }) =>
    isHeading
      ? html`<h2 lang="${language}">${text}</h2>`
      : html`<p lang="${language}" class="lines">${text}</p>`;

const pageOf = (t, name, parts) => ({
  title: t(`legal.titles.${name}`),
  content: parts.length > 0 ? parts : html`<p>${t('legal.notPublished')}</p>`,
});

export function aboutPages(app, ctx) {
  app.get(
    '/about',
    pageRoute('The web page of the seller and the grievance officer', {
      querystring: languageQuery,
    }),
    pageHandler(ctx, t =>
      pageOf(
        t,
        'about',
        knownFacts(shopOf(ctx)).map(party => partySection(t, party)),
      ),
    ),
  );

  app.get(
    '/about/:name',
    pageRoute('The web page of the terms, privacy notice or returns policy', {
      params: textParams,
      querystring: languageQuery,
    }),
    pageHandler(ctx, (t, { params: { name }, query }) => {
      const { language, blocks } = documentOf(ctx, name, query.language);
      return pageOf(t, name, blocks.map(blockIn(language)));
    }),
  );
}
