export { addStaff, listStaff } from './accounts/members.js';
export { forAdmins } from './access.js';
export { recordAction } from './log/actions.js';
export { countProblems } from './payments/problems.js';
