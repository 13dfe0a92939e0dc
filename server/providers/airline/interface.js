import { object, string, time } from '../../platform/schemas.js';

/**
 * The flight consolidator. Every method is async, and rejects when its answer is not known.
 *
 * A Flight is `{id, airline, cabin, segments: [{from, to, depart, arrive, flightNo}], fareP, cancelFeeP}`.
 * Its id names the date and the cabin too, and both amounts are for all the seats.
 */
export default {
  /** `{from, to, date, cabin, seats}` gives `[Flight]`. */
  searchFlights: 'required',
  /** `{flightId, seats}` gives the Flight at its fare now, or null when those seats are not on sale. */
  getFlight: 'required',
  /**
   * `{orderId, flightId, passengers, fareP, phone, email?}` gives `{outcome, ref?}`, where `ref` is
   * the PNR. `outcome` is `pending`, `success` or `failed`, and the last two are final. The same
   * `orderId` never books twice: it gives the state of the first order.
   */
  book: 'required',
  /** `{orderId, pnr, requestedAt}` gives `{outcome}`. A booking that is already cancelled gives `success`. */
  cancel: 'required',
};

export const segment = object({
  from: string,
  to: string,
  depart: time,
  arrive: time,
  flightNo: string,
});
