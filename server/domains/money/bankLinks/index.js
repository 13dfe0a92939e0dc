export { bankReturnUrl } from './actions.js';
export { getBankOffers } from './bankOffers.js';
export { findPrimaryLink, getLink, linkAccount, listLinks } from './links.js';
export { bankLink as bankLinkSchema } from './schemas.js';
