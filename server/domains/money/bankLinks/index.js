export { prepareAction, submitAction } from './actions.js';
export {
  callerOf,
  customerOf,
  isBound,
  readBinding,
  requireBound,
  startBinding,
} from './binding.js';
export { findPrimaryLink, getLink, linkAccount, listLinks } from './links.js';
export {
  bankLink as bankLinkSchema,
  credential as credentialSchema,
} from './schemas.js';
