import { routes } from './routes.js';
import { settings } from './settings.js';

export default { settings, routes };
