import { json } from '../../../platform/database/index.js';
import { undeliveredOrderIds } from './undelivered.js';

// The city, state and pincode stay: they are the sale's place of supply.
const NOBODY = { label: '', name: '', phone: '', line1: '', line2: '' };

export const deletion = {
  obstacles: {
    orderOpen: ({ db }, userId) => db.one`
      select id from orders where unpaid_by = ${userId}
      union all ${undeliveredOrderIds(userId)} limit 1`,
  },
  scrub: ({ db }, userId) => db.run`
    update orders set address = address || ${json(NOBODY)}, buyer_gstin = null, buyer_name = null
    where user_id = ${userId}`,
  keeps: ['orders', 'order_lines'],
};
