const BANK_METHODS = ['upi', 'card', 'netbanking'];

const purchase = (label, icon) => ({
  label,
  icon,
  methods: ['wallet', ...BANK_METHODS],
  account: 'sales',
});

/**
 * Everything that can be paid for.
 *
 *   label, icon   its name for staff, and its picture in the app
 *   methods       those it accepts; with `wallet` among them, the wallet can also pay a part
 *   account       the ledger account that receives the money
 *   irrevocable   a success that comes late stands, in place of being refunded
 *   needsNoRef    the amount alone says what is paid
 *   isOwnGoods    the shop itself sells it, so a wallet with no licence may pay
 *   goesToPayee   it goes from bank to bank, and never passes through the shop's gateway
 */
export const PURPOSES = {
  transfer: {
    label: 'Transfer',
    icon: 'send-outline',
    methods: ['upi'],
    account: 'payees',
    irrevocable: true,
    goesToPayee: true,
  },
  order: {
    ...purchase('Order', 'shopping-outline'),
    methods: ['wallet', ...BANK_METHODS, 'emi'],
    isOwnGoods: true,
  },
  addMoney: {
    label: 'Wallet top-up',
    icon: 'wallet-plus-outline',
    methods: BANK_METHODS,
    account: 'wallet',
    irrevocable: true,
    needsNoRef: true,
  },
  recharge: purchase('Recharge', 'cellphone'),
  bill: purchase('Bill', 'receipt-text-outline'),
  flight: purchase('Flight', 'airplane'),
  membership: { ...purchase('Membership', 'crown-outline'), methods: [] },
};
