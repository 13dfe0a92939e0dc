/** Prepares a transfer and starts its payment. Takes the fields of POST /transfers. */
export async function startTransfer(shopper, fields) {
  const transfer = await shopper.post('/transfers', {
    payeeVpa: 'rohan.kulkarni@tamra',
    amountP: 25_050,
    ...fields,
  });
  const pay = more =>
    shopper.pay({
      purpose: 'transfer',
      refId: transfer.id,
      amountP: transfer.amountP,
      method: 'upi',
      ...more,
    });
  return { transfer, pay, payment: await pay() };
}

/** The same, answered at the bank. `answer` is what the bank's POST /answer takes. */
export async function sendMoney(
  potli,
  shopper,
  fields,
  answer = { outcome: 'success' },
) {
  const started = await startTransfer(shopper, fields);
  await potli.bank.post('/answer', {
    paymentId: started.payment.id,
    ...answer,
  });
  return started;
}

/** Someone pays the shopper from another app. Takes the fields of the bank's POST /credit, and gives the receipt's id. */
export async function receiveMoney(potli, shopper, fields) {
  await potli.bank.post('/credit', {
    vpa: shopper.vpa,
    amountP: 120_000,
    payerName: 'Farhan Qadri',
    note: 'Cricket tickets',
    ...fields,
  });
  await potli.advance(0);
  return (await shopper.get('/transactions?type=received')).items[0].receivedId;
}

/** Makes a shopper like one who has just signed up. */
export async function withoutBankLink(shopper) {
  const { bankLink } = await shopper.get('/pay-hub');
  await shopper.delete(`/bank-links/${bankLink.id}`);
  return shopper;
}

/** What the bank's own books show for a shopper's main account, debits negative. */
export const bankAmounts = async ({ bank }, { phone }) =>
  (await bank.get(`/statement?phone=${phone}`)).items.map(item => item.amountP);
