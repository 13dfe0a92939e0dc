import { workingDays } from '../../../../rules/delivery.js';
import {
  addSeconds,
  DAY_S,
  HOUR_S,
  startOfIstDay,
} from '../../../../rules/time.js';
import { badField, conflict } from '../../../platform/errors.js';
import { zoneOf } from './zones.js';

const DAYS_WITH_SLOTS = 4;

function offeredSlots(ctx, pincode) {
  const { clock, settings } = ctx;
  const zone = zoneOf(ctx, pincode);
  const dayCount = zone.speeds.includes('slot') ? DAYS_WITH_SLOTS : 0;
  return workingDays(zone, clock.now(), dayCount).flatMap(day => {
    const at = hour => addSeconds(startOfIstDay(day), hour * HOUR_S);
    return settings.SLOT_HOURS.map(({ from, to }) => ({
      day,
      start: at(from),
      end: at(to),
    }));
  });
}

/** A pincode's slots on its next four working days, each with the places that it has left. `exceptOrderIds` take none. */
export async function listSlots(ctx, pincode, exceptOrderIds) {
  const slots = offeredSlots(ctx, pincode);
  if (slots.length === 0) {
    return [];
  }
  const rows = await ctx.db.many`
    select slot_start, count(*) as taken from slot_places
    where slot_start >= ${slots[0].start} and order_id <> all(${exceptOrderIds}::uuid[])
    group by slot_start`;
  const taken = new Map(rows.map(row => [row.slotStart.getTime(), row.taken]));
  const leftIn = ({ start }) =>
    ctx.settings.SLOT_CAPACITY - (taken.get(start.getTime()) ?? 0);
  return slots.map(slot => ({ ...slot, left: Math.max(leftIn(slot), 0) }));
}

export function getSlot(ctx, pincode, slotStart) {
  const slot = offeredSlots(ctx, pincode).find(
    ({ start }) => start.getTime() === Date.parse(slotStart),
  );
  if (!slot) {
    throw badField('slotStart', 'badSlot', 'Choose one of the slots on offer.');
  }
  return slot;
}

export async function takeSlotPlace({ db, settings }, { id, slotStart }) {
  const hour = Math.floor(slotStart.getTime() / 1000 / HOUR_S);
  // A statement of its own, so that the count sees whoever held the lock before.
  await db.run`select pg_advisory_xact_lock(hashtext('slot'), ${hour})`;
  const hasPlace = await db.run`
    insert into slot_places (order_id, slot_start) select ${id}, ${slotStart}
    where (select count(*) from slot_places where slot_start = ${slotStart}) < ${settings.SLOT_CAPACITY}`;
  if (!hasPlace) {
    throw conflict('slotFull', 'That slot has just filled up. Choose another.');
  }
}

export const releaseSlotPlace = ({ db }, { id }) =>
  db.run`delete from slot_places where order_id = ${id}`;

export const forgetPastSlots = ({ db, clock }) =>
  db.run`delete from slot_places where slot_start < ${addSeconds(clock.now(), -DAY_S)}`;
