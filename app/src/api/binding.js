import { upiPad } from '../device/upiPad';
import { api, call } from './client';
import { PAYMENT_OPTIONS, paymentOptionsQuery } from './payments';
import { queryClient } from './queryClient';

/** The server's half of verifying a signed-in phone. `read` is what completes it. */
export const ownBinding = {
  start: device => api.post('/upi/binding', { device }),
  read: () => api.get('/upi/binding'),
};

export const isPhoneBound = async () =>
  (await queryClient.ensureQueryData(paymentOptionsQuery)).isBound;

export const rememberBinding = isBound =>
  queryClient.setQueryData(
    PAYMENT_OPTIONS,
    options => options && { ...options, isBound },
  );

/** A request that names this phone and its SIMs, so that the bank can tell when they have changed. */
export async function callAsPhone(method, url, data) {
  const headers = { 'Upi-Device': await upiPad().device() };
  try {
    return await call({ method, url, data, headers });
  } catch (error) {
    if (error.code === 'notBound') {
      rememberBinding(false);
    }
    throw error;
  }
}
