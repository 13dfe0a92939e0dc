import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { deliverNotice, NOTICE_SENT, pushNotice } from './deliver.js';
import { routes } from './routes.js';

const KEPT_FOR_S = 180 * DAY_S;

const forgetOldNotices = ({ db, clock }) =>
  db.inLane(
    'bulk',
    () =>
      db.run`delete from notices where created_at < ${addSeconds(clock.now(), -KEPT_FOR_S)}`,
  );

export default defineModule({
  tables: ['notices', 'devices'],
  routes,
  jobs: {
    'notices.send': deliverNotice,
    'notices.push': pushNotice,
    'notices.forgetOld': forgetOldNotices,
  },
  schedules: { 'notices.forgetOld': DAY_S },
  deletion: { erases: ['notices', 'devices'] },
  events: [NOTICE_SENT],
});
