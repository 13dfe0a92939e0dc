import { defineModule } from '../../../platform/defineModule.js';
import { bookChecks } from './bookChecks.js';
import { followCategory } from './records.js';

export default defineModule({
  tables: ['coupons'],
  bookChecks,
  on: { categoryMoved: followCategory },
});
