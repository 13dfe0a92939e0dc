import { bookChecks } from './bookChecks.js';
import { deletion } from './deletion.js';
import { mailedNotices, notices } from './notices.js';
import { routes } from './routes.js';

export default { routes, notices, mailedNotices, bookChecks, deletion };
