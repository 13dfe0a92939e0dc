import { OPTIONAL_SPEEDS } from '../../../../rules/delivery.js';
import { listZones } from '../../../domains/commerce/index.js';
import {
  array,
  boolean,
  day,
  enumOf,
  idParams,
  integer,
  listOf,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { addZone, editZone, removeZone } from './actions.js';

const setOf = (item, maxItems) => ({
  ...array(item, maxItems),
  uniqueItems: true,
});

const zoneFields = {
  name: text(80),
  pincodes: setOf({ type: 'string', pattern: '^[1-9]\\d{0,5}$' }, 1000),
  isServed: boolean,
  standardDays: integer(1, 60),
  groceryDays: nullable(integer(1, 60)),
  speeds: setOf(enumOf(OPTIONAL_SPEEDS), OPTIONAL_SPEEDS.length),
  cutOffHour: integer(1, 24),
  closedWeekdays: setOf(integer(0, 6), 6),
  holidays: setOf(day, 100),
  takesCash: boolean,
};

const body = object(zoneFields);
const reply = listOf(object({ id: string, ...zoneFields }));

const CHANGES = [
  ['/staff/zones', 'Add a delivery zone', addZone, { body }],
  [
    '/staff/zones/:id',
    'Change a delivery zone',
    editZone,
    { params: idParams, body },
  ],
  [
    '/staff/zones/:id/remove',
    'Remove a delivery zone',
    removeZone,
    { params: idParams },
  ],
];

export function zoneRoutes(app, ctx) {
  const list = async () => ({ items: await listZones(ctx) });

  app.get(
    '/staff/zones',
    forAdmins('The delivery zones, and last the one for everywhere else', {
      reply,
    }),
    list,
  );

  for (const [path, summary, act, request] of CHANGES) {
    app.post(path, forAdmins(summary, { ...request, reply }), asked =>
      act(ctx, asked).then(list),
    );
  }
}
