import { formatRupees } from '@potli/rules';

const grouped = count =>
  formatRupees(count * 100).slice('₹'.length, -'.00'.length);

/** `1,23,456`, or `about 1,20,000` for a count that the server only estimated. */
export const formatCount = (t, count, isEstimate) =>
  isEstimate
    ? t('search:about', { total: grouped(Number(count.toPrecision(2))) })
    : grouped(count);
