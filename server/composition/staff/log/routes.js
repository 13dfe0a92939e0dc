import { pageQuery, pageSchema } from '../../../platform/paging.js';
import { id } from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { actionSchema, listActions } from './actions.js';

export function logRoutes(app, ctx) {
  app.get(
    '/staff/actions',
    forAdmins('Who did what, newest first', {
      querystring: pageQuery({ staffId: id }),
      reply: pageSchema(actionSchema),
    }),
    ({ query }) => listActions(ctx, query),
  );
}
