import { defineModule } from '../../../platform/defineModule.js';
import { applyStanding, followComplaint } from './following.js';
import { routes } from './routes.js';

export default defineModule({
  tables: ['complaints'],
  routes,
  jobs: { 'complaints.follow': followComplaint },
  on: { complaintChanged: applyStanding },
  deletion: { erases: ['complaints'] },
  wording: new URL('wording/', import.meta.url),
});
