import { PURPOSES } from '@potli/rules/paymentPurposes.js';

const purposes = {};

/**
 * A feature that takes payment exports `purposes` from its index.js, by the purpose's name. All
 * that a description holds is optional:
 *
 *   tile                    `{route, feature, place, needsNetwork}`, its way in from the Pay hub
 *   queryKeys               the queries that its payments make stale, besides the wallet's
 *   formRoute(payment)      where the same thing can be paid afresh
 *   replacesForm            true when paying closes the screen that it started on
 *   subjectRoute(payment)   where to see what was bought
 *   ending                  `{route(refId), load(refId)}`, shown on success in place of the receipt
 *   Remark                  a component that adds to the receipt of its `payment`
 */
export const describePurposes = described => Object.assign(purposes, described);

export const purposeOf = ({ purpose }) => purposes[purpose] ?? {};

export const purposeTiles = () =>
  Object.entries(purposes)
    .flatMap(([name, { tile }]) =>
      tile ? { icon: PURPOSES[name].icon, ...tile } : [],
    )
    .sort((a, b) => a.place - b.place);
