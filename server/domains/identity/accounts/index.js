export { accountsOfNumber, numberHash } from './numbers.js';
export { signedIn as signedInSchema } from './schemas.js';
export { SESSION_ENDED, startSession } from './sessions.js';
export {
  describeUser,
  findOrCreateUser,
  getUser,
  isDeleted,
  setMemberUntil,
  updateProfile,
} from './users.js';
