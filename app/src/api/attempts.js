import { useMutation } from '@tanstack/react-query';
import { forgetAttempt, saveAttempt, useAttemptWork } from '../stores/attempt';
import { navigationRef } from '../utils/navigation';
import { newRequestId } from '../utils/requestId';
import { callAsPhone } from './binding';
import { api } from './client';
import { RequestError } from './http';
import { rememberPayment } from './payments';

/** Gives an attempt's `{payment, order}`, of which the server may have neither. That answer is final. */
export async function askWhatBecameOf({ clientRequestId, orderId }) {
  try {
    return await api.post('/attempts/close', { clientRequestId, orderId });
  } catch {
    useAttemptWork.setState({ isUnconfirmed: true });
    throw new RequestError(0, { code: 'attemptUnconfirmed' });
  }
}

const hasTakenEffect = ({ orderId }, { payment, order }) =>
  Boolean(orderId ? order?.placedAt : (payment ?? order));

/** Records an attempt and sends it, once. Without a reply, the server is asked what became of it. */
async function sendOnce(fields, send) {
  const attempt = {
    ...fields,
    clientRequestId: newRequestId(),
    startedAt: Date.now(),
    screen: navigationRef.getCurrentRoute().name,
  };
  await saveAttempt(attempt);
  try {
    return { attempt, ...(await send(attempt)) };
  } catch (error) {
    const found = error.isRefusal ? {} : await askWhatBecameOf(attempt);
    if (hasTakenEffect(attempt, found)) {
      return { attempt, ...found };
    }
    await forgetAttempt(attempt);
    throw error.status ? error : new RequestError(0, { code: 'attemptClosed' });
  }
}

function sendPayment({ request, clientRequestId }) {
  const body = { ...request, clientRequestId };
  return request.bankLinkId
    ? callAsPhone('post', '/payments', body)
    : api.post('/payments', body);
}

/** Has the server try the bank again, for an attempt whose payment exists and `needsResend`. */
export const useReachBankAgain = () =>
  useMutation({ mutationFn: sendPayment, onSuccess: rememberPayment });

export const submitCredential = (paymentId, credential) =>
  callAsPhone('post', `/payments/${paymentId}/submit`, { credential }).then(
    rememberPayment,
  );

export const attemptPayment = request =>
  sendOnce({ request }, async attempt => ({
    payment: await sendPayment(attempt),
  }));

export const attemptOrder = body =>
  sendOnce({}, async ({ clientRequestId }) => ({
    order: await api.post('/orders', { ...body, clientRequestId }),
  }));

export const attemptPayOnDelivery = orderId =>
  sendOnce({ orderId }, async ({ clientRequestId }) => ({
    order: await api.post(`/orders/${orderId}/pay-on-delivery`, {
      clientRequestId,
    }),
  }));
