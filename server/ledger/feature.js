import { bookChecks } from './bookChecks.js';

export default { bookChecks };
