import { json } from '../../platform/database/index.js';
import { conflict } from '../../platform/errors.js';
import { fingerprint } from '../../platform/signing.js';
import { LANGUAGES } from '../../platform/wording.js';
import { fileNameOf, textOf } from './texts.js';

const textsToAgreeTo = ctx =>
  Object.fromEntries(
    ['terms', 'privacy'].flatMap(name =>
      LANGUAGES.map(each => [fileNameOf(name, each), textOf(ctx, name, each)]),
    ),
  );

/** Null while the operator has supplied nothing to agree to. */
function currentVersion(ctx) {
  const texts = textsToAgreeTo(ctx);
  return Object.values(texts).some(Boolean) ? fingerprint(texts) : null;
}

export async function archiveTexts(ctx) {
  const version = currentVersion(ctx);
  if (version) {
    await ctx.db.run`
      insert into legal_versions (version, texts, first_served_at)
      values (${version}, ${json(textsToAgreeTo(ctx))}, ${ctx.clock.now()}) on conflict do nothing`;
  }
}

export async function recordConsent(ctx, userId, givenBy) {
  const version = currentVersion(ctx);
  if (version) {
    await ctx.db.run`
      insert into consents (user_id, version, given_by, given_at)
      values (${userId}, ${version}, ${givenBy}, ${ctx.clock.now()}) on conflict do nothing`;
  }
}

export async function consentOf(ctx, userId) {
  const version = currentVersion(ctx);
  const given = await ctx.db.one`
    select given_at from consents where user_id = ${userId} and version = ${version}`;
  return { version, givenAt: given?.givenAt ?? null };
}

export async function agree(ctx, userId, version) {
  if (version !== currentVersion(ctx)) {
    throw conflict(
      'termsChanged',
      'The terms have just changed. Read them again first.',
    );
  }
  await recordConsent(ctx, userId, 'agreeing');
  return consentOf(ctx, userId);
}
