export { listRecentPayees, listRecentPeople } from './payees.js';
export { payee as payeeSchema } from './schemas.js';
