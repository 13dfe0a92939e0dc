export { findPrimaryLink, linkAccount } from './links.js';
export { bankLink as bankLinkSchema } from './schemas.js';
