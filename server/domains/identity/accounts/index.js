export { redeemCode, sendCode } from './codes.js';
export { askToConfirmOnce } from './emails/confirmation.js';
export { consumeAll, networkOf } from './limits.js';
export { accountsOfNumber, numberHash, numberHashOf } from './numbers.js';
export { issuePass, readPass } from './passes.js';
export { restoreAccount } from './recovery/detaching.js';
export {
  dormantUserOf,
  proofNotOffered,
  refuseIfDormant,
} from './recovery/proofs.js';
export { recoveryRoute } from './recovery/routes.js';
export {
  device as deviceFields,
  sessionFields,
  signedIn as signedInSchema,
  typedCode,
  typedPhone,
} from './schemas.js';
export {
  endSessionOf,
  listSessions,
  SESSION_ENDED,
  signIn,
} from './sessions.js';
export {
  describeUser,
  findOrCreateUser,
  findUserByPhone,
  getUser,
  isDeleted,
  isDormant,
  listUsersOfPhone,
  recordActivity,
  setMemberUntil,
  updateProfile,
} from './users.js';
