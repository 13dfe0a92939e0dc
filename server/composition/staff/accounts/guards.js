import { ApiError } from '../../../platform/errors.js';
import { ROLES } from './members.js';
import { findSignedIn } from './sessions.js';

/** Sets `request.staff`. Nothing is cached, so a removal or a new role holds from the next request. */
const guardFor = (roles, code, message) => (app, ctx) => {
  if (!app.hasRequestDecorator('staff')) {
    app.decorateRequest('staff', null);
  }
  return async request => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    const staff = token && (await findSignedIn(ctx, token));
    if (!staff) {
      throw new ApiError(401, 'signedOut', 'Please sign in to the console.');
    }
    if (!roles.includes(staff.role)) {
      throw new ApiError(403, code, message);
    }
    request.staff = staff;
  };
};

export const guards = {
  packer: guardFor(ROLES),
  staff: guardFor(
    ['agent', 'admin'],
    'notForPackers',
    'This is for agents and administrators.',
  ),
  admin: guardFor(['admin'], 'adminOnly', 'This is for administrators.'),
};
