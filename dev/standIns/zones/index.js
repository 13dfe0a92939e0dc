import { DEFAULT_ZONE } from '../../../rules/delivery.js';
import {
  changeZones,
  saveZone,
} from '../../../server/domains/commerce/index.js';
import { newId } from '../../../server/platform/ids.js';

const REMOTE = {
  groceryDays: null,
  speeds: [],
  cutOffHour: 14,
  closedWeekdays: [0],
};

const DEMO_ZONES = [
  {
    name: 'The islands',
    pincodes: ['744', '68255'],
    standardDays: 12,
    takesCash: false,
  },
  { name: 'Ladakh', pincodes: ['194'], standardDays: 9, takesCash: false },
  { name: 'North-eastern hills', pincodes: ['737', '79'], standardDays: 7 },
];

const seed = (ctx, { sampleData }) =>
  sampleData &&
  changeZones(ctx, async zones => {
    for (const zone of zones.length === 1 ? DEMO_ZONES : []) {
      await saveZone(ctx, { ...DEFAULT_ZONE, ...REMOTE, ...zone, id: newId() });
    }
  });

export default { open: () => ({ seed }) };
