const routeFor =
  access =>
  (summary, { reply, ...request }) => ({
    config: { access },
    schema: { summary, ...request, response: { 200: reply } },
  });

/** A route's options, from its summary and its `params`, `querystring`, `body` and `reply` schemas. */
export const forAnyone = routeFor('public');
export const forStaff = routeFor('staff');
export const forAdmins = routeFor('admin');
