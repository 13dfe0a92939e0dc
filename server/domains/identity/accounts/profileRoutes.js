import { parseEmail, parseName } from '../../../../rules/index.js';
import { parseField } from '../../../platform/errors.js';
import { enumOf, nullable, object, text } from '../../../platform/schemas.js';
import { LANGUAGES } from '../../../platform/wording.js';
import { user } from './schemas.js';
import { describeUser, getUser, updateProfile } from './users.js';

const readProfile = body => ({
  language: body.language,
  name: body.name && parseField(body, 'name', parseName),
  email:
    body.email === ''
      ? null
      : body.email && parseField(body, 'email', parseEmail),
});

export function profileRoutes(app, ctx) {
  app.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: user } } },
    async ({ userId }) => describeUser(ctx, await getUser(ctx, userId)),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary:
          'Change name, e-mail or language. A new address is asked to confirm',
        body: object(
          {},
          {
            name: text(200),
            email: nullable(text(254, 0)),
            language: enumOf(LANGUAGES),
          },
        ),
        response: { 200: user },
      },
    },
    async ({ userId, body }) =>
      describeUser(ctx, await updateProfile(ctx, userId, readProfile(body))),
  );
}
