import fastifyStatic from '@fastify/static';
import { addSeconds, HOUR_S } from '../../../../rules/time.js';
import { ApiError } from '../../../platform/errors.js';
import { id, integer, object, text } from '../../../platform/schemas.js';
import { sameSecret, sign } from '../../../platform/signing.js';
import { PLAYLIST, videoFolder } from './files.js';

// The signature is in the path, so the relative addresses in a playlist carry it to every segment.

const SPARE_TIME_S = 2 * HOUR_S;

const signatureOf = ({ settings }, terms) =>
  sign(settings.SIGNING_SECRET, 'stream', ...terms);

const address = (ctx, route, terms) =>
  [
    ctx.settings.PUBLIC_URL,
    route,
    ...terms,
    signatureOf(ctx, terms),
    PLAYLIST,
  ].join('/');

/** The same for everyone and for ever, so that a cache can serve it. */
export const freeStreamUrl = (ctx, stream) =>
  address(ctx, 'streams', [stream.id]);

export function premiumStreamUrl(ctx, stream, userId) {
  const expiresAt = addSeconds(
    ctx.clock.now(),
    stream.durationS + SPARE_TIME_S,
  );
  return address(ctx, 'premium-streams', [
    stream.id,
    userId,
    expiresAt.getTime(),
  ]);
}

export async function isMemberNow({ db, clock }, userId) {
  const member = await db.one`
    select id from user_profiles where id = ${userId} and is_member_at(member_until, ${clock.now()})`;
  return Boolean(member);
}

const badAddress = () =>
  new ApiError(
    403,
    'badStreamAddress',
    'That video link no longer works. Open the title again.',
  );

function requireSignature(ctx, signature, terms) {
  if (!sameSecret(signature, signatureOf(ctx, terms))) {
    throw badAddress();
  }
}

async function requirePremiumPass(
  ctx,
  { streamId, userId, expiresMs, signature },
) {
  requireSignature(ctx, signature, [streamId, userId, expiresMs]);
  if (expiresMs <= ctx.clock.now()) {
    throw badAddress();
  }
  if (!(await isMemberNow(ctx, userId))) {
    throw new ApiError(403, 'premiumOnly', 'This title is for members.');
  }
}

const fileRoute = (summary, terms) => ({
  config: { access: 'public' },
  schema: {
    summary,
    params: object({
      streamId: id,
      ...terms,
      signature: text(64),
      file: { type: 'string', pattern: '^[\\w-]{1,40}\\.(m3u8|mp4|m4s)$' },
    }),
    response: {
      200: {
        content: { '*/*': { schema: { type: 'string', format: 'binary' } } },
      },
    },
  },
});

const sendStreamFile = (reply, { streamId, file }, caching) =>
  reply
    .header('access-control-allow-origin', '*')
    .sendFile(`${streamId}/${file}`, caching);

export async function streamRoutes(app, ctx) {
  await app.register(fastifyStatic, {
    root: videoFolder(ctx),
    serve: false,
    suppressWarning: true,
  });

  app.get(
    '/streams/:streamId/:signature/:file',
    fileRoute('A playlist or segment of a free stream'),
    async ({ params }, reply) => {
      requireSignature(ctx, params.signature, [params.streamId]);
      return sendStreamFile(reply, params, { maxAge: '1h' });
    },
  );

  app.get(
    '/premium-streams/:streamId/:userId/:expiresMs/:signature/:file',
    fileRoute(
      'A playlist or segment of a premium stream, while its viewer is a member',
      {
        userId: id,
        expiresMs: integer(0, Number.MAX_SAFE_INTEGER),
      },
    ),
    async ({ params }, reply) => {
      await requirePremiumPass(ctx, params);
      return sendStreamFile(reply, params, { cacheControl: false });
    },
  );
}
