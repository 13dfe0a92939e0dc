const routeFor =
  access =>
  (summary, { reply, ...request }) => ({
    config: { access },
    schema: { summary, ...request, response: { 200: reply } },
  });

/** A route's options, from its summary and its `params`, `querystring`, `body` and `reply` schemas. */
export const forAnyone = routeFor('public');
/** Open to every role. */
export const forPackers = routeFor('packer');
/** Open to agents and administrators. */
export const forStaff = routeFor('staff');
export const forAdmins = routeFor('admin');

export const isPacker = staff => staff.role === 'packer';
