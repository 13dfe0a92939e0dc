import { NIL } from 'uuid';
import { DEFAULT_ZONE } from '../../../../rules/delivery.js';
import { LISTENING_AGAIN } from '../../../platform/database/index.js';

export const ZONES_CHANGED = 'deliveryZonesChanged';
export const DEFAULT_ZONE_ID = NIL;

// An event can be lost, so each process also reads the zones again by itself.
const READ_AGAIN_MS = 60_000;

const copies = new WeakMap();

/** The stored zones by name, and last the one for everywhere else. */
export async function listZones({ db }) {
  const zones = await db.many`
    select * from delivery_zones order by id = ${DEFAULT_ZONE_ID}, name, id`;
  return zones.at(-1)?.id === DEFAULT_ZONE_ID
    ? zones
    : [...zones, { ...DEFAULT_ZONE, id: DEFAULT_ZONE_ID }];
}

const byPrefix = zones =>
  new Map([
    ...zones.flatMap(zone => zone.pincodes.map(prefix => [prefix, zone])),
    ['', zones.at(-1)],
  ]);

/** Keeps the zones in this process, so that a delivery date costs no query. */
export async function keepZonesAtHand(ctx) {
  const copy = { zones: byPrefix(await listZones(ctx)) };
  let reading = Promise.resolve();
  copy.refresh = () =>
    (reading = reading
      .then(async () => (copy.zones = byPrefix(await listZones(ctx))))
      .catch(err => ctx.log.warn({ err }, 'could not read delivery zones')));
  copies.set(ctx.db, copy);
  ctx.db.subscribe(ZONES_CHANGED, copy.refresh);
  ctx.db.subscribe(LISTENING_AGAIN, copy.refresh);
  const timer = setInterval(copy.refresh, READ_AGAIN_MS).unref();
  return () => {
    clearInterval(timer);
    return reading;
  };
}

/** The zone that names the longest start of a pincode. With no pincode, it is everywhere else. */
export function zoneOf({ db }, pincode) {
  const { zones } = copies.get(db);
  let prefix = pincode ?? '';
  while (!zones.has(prefix)) {
    prefix = prefix.slice(0, -1);
  }
  return zones.get(prefix);
}

/** Runs `change(zones)` while nobody else can, and answers once this process goes by the result. */
export async function changeZones(ctx, change) {
  await ctx.db.transaction(async () => {
    await ctx.db.run`select pg_advisory_xact_lock(hashtext('zones'), 0)`;
    await change(await listZones(ctx));
    ctx.db.publish(ZONES_CHANGED, {});
  });
  await copies.get(ctx.db).refresh();
}

export const deleteZone = ({ db }, id) =>
  db.run`delete from delivery_zones where id = ${id}`;

/** Call it, like `deleteZone`, inside `changeZones`. */
export async function saveZone(ctx, zone) {
  await deleteZone(ctx, zone.id);
  await ctx.db.run`
    insert into delivery_zones (id, name, pincodes, is_served, standard_days, grocery_days,
      speeds, cut_off_hour, closed_weekdays, holidays, takes_cash)
    values (${zone.id}, ${zone.name}, ${zone.pincodes}, ${zone.isServed}, ${zone.standardDays}, ${zone.groceryDays},
      ${zone.speeds}, ${zone.cutOffHour}, ${zone.closedWeekdays}, ${zone.holidays}, ${zone.takesCash})`;
}
