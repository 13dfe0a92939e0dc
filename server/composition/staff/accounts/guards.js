import { ApiError } from '../../../platform/errors.js';
import { ROLES } from './members.js';
import { findSignedIn } from './sessions.js';

/** Sets `request.staff`. Nothing is cached, so a removal or a new role holds from the next request. */
const guardFor = roles => (app, ctx) => {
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
      throw new ApiError(403, 'adminOnly', 'This is for administrators.');
    }
    request.staff = staff;
  };
};

export const guards = { staff: guardFor(ROLES), admin: guardFor(['admin']) };
