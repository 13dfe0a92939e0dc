/** Ways to reach each form that pays, by purpose. Each takes `{potli, shopper, phone}`. */
export const OPEN_FORM = {
  async recharge({ shopper, phone }) {
    const { number, operator, items } = await shopper.get(
      '/recharge/plans?number=9876543210',
    );
    await phone.open('PayRecharge', { number, operator, plan: items[0] });
  },
  addMoney: ({ phone }) => phone.open('AddMoney', { amountP: 50_000 }),
  transfer: ({ phone }) =>
    phone.open('Amount', { vpa: 'kabir@ybl', amountP: 50_000 }),
  async order({ potli: { productId }, shopper, phone }) {
    await shopper.put('/cart', { lines: [{ productId, qty: 1 }] });
    await phone.open('Checkout');
  },
};

export const PAY = /^(Pay|Place order) .*₹/;

const RADIOS = { upi: /Potli UPI/, cod: /Cash on delivery/ };

export async function chooseMethod(phone, method) {
  const wallet = phone.find(/Use wallet balance/, 'switch');
  if (
    wallet &&
    wallet.props.accessibilityState.checked !== (method === 'wallet')
  ) {
    await phone.tap(/Use wallet balance/, { role: 'switch' });
  }
  if (RADIOS[method] && phone.find(RADIOS[method], 'radio')) {
    await phone.tap(RADIOS[method], { role: 'radio' });
  }
}
