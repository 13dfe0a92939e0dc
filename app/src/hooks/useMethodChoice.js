import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { usePaymentOptions } from '../api/payments';
import { installedUpiApps } from '../device/upiApps';
import { upiPad } from '../device/upiPad';
import { unlockWallet } from '../stores/lock';
import { paymentFields, picksOf, workOutChoice } from '../utils/payChoice';
import { setUpiPin, verifyPhone } from './upiSetup';
import { usePrompt } from './usePrompt';

const useInstalledUpiApps = () =>
  useQuery({
    queryKey: ['upiApps'],
    queryFn: installedUpiApps,
    networkMode: 'always',
  }).data ?? [];

/**
 * The state of a PayMethodPicker. `confirm()` asks for whatever is still missing, such as a
 * verified phone or an EMI plan, and gives the fields for `pay`, or null. It starts with the
 * choices of the payment `like`, if one is given. `refusals` rules methods out, by name.
 */
export function useMethodChoice({ amountP = 0, like, ...asked }) {
  const options = usePaymentOptions();
  const phone = {
    upiApps: useInstalledUpiApps(),
    canLink: Boolean(upiPad() && options.data?.canLink),
  };
  const [picked, setPicked] = useState({});
  const [sheet, openSheet] = usePrompt();

  const choiceWith = more =>
    workOutChoice(
      options.data,
      { ...asked, amountP, phone },
      { ...(like && picksOf(like)), ...picked, ...more },
    );
  const choice = options.data && choiceWith();
  const pick = more => setPicked(before => ({ ...before, ...more }));

  async function pickIn(sheetName) {
    const more = await openSheet(sheetName);
    pick(more);
    return more;
  }

  async function withReadyAccount() {
    const bankLink = choice.bankLink ?? (await pickIn('link'))?.newLink;
    const isReady =
      bankLink &&
      (await verifyPhone('pin')) &&
      (bankLink.hasPin || (await setUpiPin(bankLink.id)));
    return isReady && { ...choice, bankLink };
  }

  async function withPlan() {
    const more = choice.plan ? {} : await pickIn('plan');
    return more && choiceWith(more);
  }

  function completed() {
    if (choice.method === 'upi' && !choice.upiApp) {
      return withReadyAccount();
    }
    return choice.method === 'emi' ? withPlan() : choice;
  }

  async function confirm() {
    const complete = await completed();
    const mayPay = complete && (!complete.walletP || (await unlockWallet()));
    return mayPay ? paymentFields(complete) : null;
  }

  /** Choosing a method while the wallet pays it all means paying that way instead. */
  const pickMethod = (method, more) =>
    pick({
      method,
      ...more,
      ...(choice.method === 'wallet' && { usesWallet: false }),
    });

  return {
    ...choice,
    isReady: Boolean(choice?.method),
    options,
    sheet,
    pick,
    pickMethod,
    pickIn,
    confirm,
  };
}
