export { addStaff, listStaff } from './accounts/members.js';
