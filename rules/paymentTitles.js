import { routeName } from './flights.js';

const TITLES = {
  addMoney: (_subject, { t }) => t('addMoney'),
  membership: (_subject, { t }) => t('membership'),
  order: ({ number }, { t }) => number && t('order', { number }),
  flight: (route, { language }) => route.from && routeName(route, language),
};

/**
 * What was paid for, in the words of a `reader`: `{language, t(purpose, values)}`. Where that is a
 * name, it is the payment's own title.
 */
export const paymentTitle = ({ purpose, subject, title }, reader) =>
  TITLES[purpose]?.(subject ?? {}, reader) ?? title;
