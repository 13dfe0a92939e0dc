export { linkAccount } from './links.js';
