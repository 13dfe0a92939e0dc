import { groupDigits } from '@potli/rules/money.js';

/** 1,23,456 */
export const formatCount = count => groupDigits(String(count));
