export { signedIn as signedInSchema } from './schemas.js';
export { startSignIn } from './signIns.js';
export {
  findOrCreateUser,
  getUser,
  isDeleted,
  setMemberUntil,
  updateProfile,
} from './users.js';
