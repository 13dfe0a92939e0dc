import { isPhoneBound } from '../api/binding';
import * as Routes from '../constants/routes.js';
import { goThrough } from './steps';

/** Gives whether this phone is verified, after asking the user to verify it if it was not. `leadsTo` is `link` or `pin`. */
export const verifyPhone = async leadsTo =>
  (await isPhoneBound()) || goThrough(Routes.VerifyPhone, { leadsTo });

/** Runs `work` on a verified phone, or gives null. The bank may only then say that the SIM has changed. */
export async function onVerifiedPhone(work, leadsTo) {
  const tryIt = async () => ((await verifyPhone(leadsTo)) ? work() : null);
  try {
    return await tryIt();
  } catch (error) {
    if (error.code !== 'notBound') {
      throw error;
    }
    return tryIt();
  }
}

/** Gives whether the user set a PIN for that linked account. */
export const setUpiPin = linkId => goThrough(Routes.SetUpiPin, { linkId });
