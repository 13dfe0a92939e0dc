import { sql } from '../../platform/database/index.js';

// PostgreSQL plans a query afresh whenever it can see an array's length. The subquery hides it.

export const idList = ids => sql`(select ${ids}::uuid[])::uuid[]`;

export const qtyList = lines =>
  sql`(select ${lines.map(line => line.qty)}::integer[])`;
