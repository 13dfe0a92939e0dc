import { LEGAL_TEXTS, SHOP_FACTS } from '../../../rules/legal.js';
import {
  array,
  boolean,
  enumOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../platform/schemas.js';
import { LANGUAGES } from '../../platform/wording.js';
import { agree, consentOf } from './consent.js';
import { shopOf } from './shop.js';
import { documentOf } from './texts.js';

export const textParams = object({ name: enumOf(LEGAL_TEXTS) });

export const languageQuery = object(
  {},
  { language: { ...enumOf(LANGUAGES), default: 'en' } },
);

const shop = object(
  Object.fromEntries(
    Object.entries(SHOP_FACTS).map(([party, facts]) => [
      party,
      object(Object.fromEntries(facts.map(fact => [fact, nullable(string)]))),
    ]),
  ),
);

const document = object({
  language: string,
  blocks: array(object({ text: string, isHeading: boolean })),
});

const consent = object({ version: nullable(string), givenAt: nullable(time) });

export function legalRoutes(app, ctx) {
  app.get(
    '/legal',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The seller, and whom to complain to',
        response: { 200: shop },
      },
    },
    async () => shopOf(ctx),
  );

  app.get(
    '/legal/:name',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The terms, the privacy notice or the returns policy',
        params: textParams,
        querystring: languageQuery,
        response: { 200: document },
      },
    },
    async ({ params, query }) => documentOf(ctx, params.name, query.language),
  );

  app.get(
    '/me/consent',
    {
      schema: {
        summary: 'When the user agreed to today’s terms and privacy notice',
        response: { 200: consent },
      },
    },
    ({ userId }) => consentOf(ctx, userId),
  );

  app.post(
    '/me/consent',
    {
      schema: {
        summary: 'Agree to texts that have changed since signing in',
        body: object({ version: text(100) }),
        response: { 200: consent },
      },
    },
    ({ userId, body }) => agree(ctx, userId, body.version),
  );
}
