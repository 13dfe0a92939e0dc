import { useState } from 'react';
import { usePaymentOptions } from '../api/payments';
import { paymentFields, picksOf, workOutChoice } from '../utils/payChoice';
import { useAccountAction } from './useAccountAction';
import { usePrompt } from './usePrompt';

/**
 * The state of a PayMethodPicker. `methods` are those that the purpose accepts. `confirm()` asks
 * for whatever is still missing, such as a linked account, and gives the fields for `pay`, or null.
 * It starts with the choices of the payment `like`, if one is given. `refusals` rules methods out, by name.
 */
export function useMethodChoice({
  amountP = 0,
  methods,
  preferred,
  like,
  refusals,
}) {
  const options = usePaymentOptions();
  const [picked, setPicked] = useState({});
  const [sheet, openSheet] = usePrompt();
  const accountAction = useAccountAction();

  const choiceWith = more =>
    workOutChoice(
      options.data,
      { amountP, methods, preferred, refusals },
      { ...(like && picksOf(like)), ...picked, ...more },
    );
  const choice = options.data && choiceWith();
  const pick = more => setPicked(before => ({ ...before, ...more }));

  async function pickIn(sheetName) {
    const more = await openSheet(sheetName);
    pick(more);
    return more && choiceWith(more);
  }

  async function withReadyAccount() {
    const linked = choice.bankLink ? choice : await pickIn('account');
    const isReady =
      linked &&
      (linked.bankLink.hasPin ||
        (await accountAction.run(linked.bankLink, 'setPin')));
    return isReady && linked;
  }

  async function confirm() {
    const completions = {
      upi: withReadyAccount,
      emi: () => (choice.plan ? choice : pickIn('plan')),
    };
    const complete =
      choice.method in completions
        ? await completions[choice.method]()
        : choice;
    return complete ? paymentFields(complete) : null;
  }

  return {
    ...choice,
    isReady: Boolean(choice?.method),
    takesWallet: methods.includes('wallet'),
    options,
    sheet,
    accountAction,
    pick,
    pickIn,
    confirm,
  };
}
