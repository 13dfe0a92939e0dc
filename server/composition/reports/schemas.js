import { count } from '../../platform/schemas.js';

/** Fields that all hold whole numbers. */
export const counts = (...names) =>
  Object.fromEntries(names.map(name => [name, count]));
