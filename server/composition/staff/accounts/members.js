import { parseEmail, parseName, Refusal } from '../../../../rules/index.js';
import { sql } from '../../../platform/database/index.js';
import { newId } from '../../../platform/ids.js';
import { recordAction } from '../log/actions.js';
import { hashPassword } from './passwords.js';

export const ROLES = ['packer', 'agent', 'admin'];

export const findStaff = ({ db }, email) =>
  db.one`select * from staff where email = ${email} and removed_at is null`;

/** Everyone who ever had an account. A `limit` leaves out those who were removed longest ago. */
export const listStaff = ({ db }, { limit = null } = {}) => db.many`
  select id, email, name, role, removed_at
  from (select * from staff order by removed_at desc nulls first, id limit ${limit}) latest order by name, id`;

const recordChange = (ctx, action, { id, email, role }) =>
  recordAction(ctx, null, {
    action,
    subjectId: id,
    subject: email,
    details: { role },
  });

export async function addStaff(ctx, { role, password, ...typed }) {
  const { db, clock } = ctx;
  const email = parseEmail(typed.email);
  const name = parseName(typed.name);
  const passwordHash = await hashPassword(password);
  return db.transaction(async () => {
    const member = await db.one`
      insert into staff (id, email, name, role, password_hash, created_at)
      values (${newId()}, ${email}, ${name}, ${role}, ${passwordHash}, ${clock.now()})
      on conflict do nothing returning *`;
    if (!member) {
      throw new Refusal('staffExists', `${email} already has an account.`);
    }
    await recordChange(ctx, 'staff.added', member);
    return member;
  });
}

function changeStaff(ctx, typedEmail, action, change) {
  const email = parseEmail(typedEmail);
  return ctx.db.transaction(async () => {
    const member = await ctx.db.one`
      update staff set ${change} where email = ${email} and removed_at is null returning *`;
    if (!member) {
      throw new Refusal('noSuchStaff', `${email} has no account.`);
    }
    await recordChange(ctx, action, member);
    return member;
  });
}

export const setRole = (ctx, email, role) =>
  changeStaff(ctx, email, 'staff.roleChanged', sql`role = ${role}`);

export async function setPassword(ctx, email, password) {
  const change = sql`password_hash = ${await hashPassword(password)}`;
  return changeStaff(ctx, email, 'staff.passwordChanged', change);
}

export function removeStaff(ctx, email) {
  const change = sql`password_hash = null, removed_at = ${ctx.clock.now()}`;
  return changeStaff(ctx, email, 'staff.removed', change);
}
