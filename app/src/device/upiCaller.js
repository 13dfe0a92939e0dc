import { NativeModules } from 'react-native';

// The app that opened Potli with the `upi://pay` link `link`. Only Android can answer one.
const { UpiCaller } = NativeModules;

/**
 * Sets what the caller hears when the user is back with it, by whatever way. `status` is `SUCCESS`,
 * `FAILURE`, or `SUBMITTED` from the moment that money may move. With no answer it hears "cancelled".
 */
export function answerUpiCaller(link, { status, txnId, responseCode }) {
  // Their own reference goes back as they wrote it.
  const [, txnRef = ''] = link.match(/[?&]tr=([^&#]*)/i) ?? [];
  UpiCaller?.setResponse(
    link,
    [
      `txnId=${encodeURIComponent(txnId ?? '')}`,
      `txnRef=${txnRef}`,
      `Status=${status}`,
      `responseCode=${encodeURIComponent(responseCode ?? '')}`,
    ].join('&'),
  );
}

/** Leaves Potli for the caller, if it still waits. */
export const returnToUpiCaller = link => UpiCaller?.goBack(link);
