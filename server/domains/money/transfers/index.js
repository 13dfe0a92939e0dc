export { listRecentPayees } from './payees.js';
export { payee as payeeSchema } from './schemas.js';
