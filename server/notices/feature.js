import { deliverNotice } from './deliver.js';
import { routes } from './routes.js';

export default {
  routes,
  jobs: { 'notices.send': deliverNotice },
  deletion: { erases: ['notices', 'devices'] },
};
