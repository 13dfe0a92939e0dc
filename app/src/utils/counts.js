import { formatRupees } from '@potli/rules';
import { rupees } from '@potli/rules/money.js';
import { i18n } from '../i18n';

const grouped = count =>
  formatRupees(rupees(count)).slice('₹'.length, -'.00'.length);

/** `1,23,456`, or `about 1,20,000` for a count that the server only estimated. */
export const formatCount = (count, isEstimate) =>
  isEstimate
    ? i18n.t('search:about', { total: grouped(Number(count.toPrecision(2))) })
    : grouped(count);
