export { startSignIn } from './signIns.js';
export {
  findOrCreateUser,
  getUser,
  setMemberUntil,
  updateProfile,
} from './users.js';
