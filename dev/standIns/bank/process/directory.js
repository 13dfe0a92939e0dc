import { rupees } from '../../../../rules/money.js';
import { madeUpName } from '../../../support/names.js';

export const TEST_PIN = '1234';
export const TEST_CARD = '4111 1111 1111 1111';
export const DECLINED_CARD = '4000 0000 0000 0002';
export const TEST_PASSWORD = 'potli';
export { DEMO_DEVICE } from '../demoPhone.js';
export const SHOP_VPA = 'potli@tamra';

/** Every mobile number has an account at each bank that lists an opening balance. */
export const BANKS = [
  {
    id: 'tamra',
    name: 'Tamra Bank',
    openingP: rupees(10_00_000),
    pin: TEST_PIN,
  },
  { id: 'neelam', name: 'Neelam Bank', openingP: rupees(25_000) },
  { id: 'kesar', name: 'Kesar Co-operative Bank' },
  { id: 'panna', name: 'Panna Small Finance Bank' },
  { id: 'sagwan', name: 'Sagwan Gramin Bank' },
];

const plansOf = (issuer, minP, ratesBp) =>
  Object.entries(ratesBp).map(([months, yearlyRateBp]) => ({
    issuer,
    minP,
    months: Number(months),
    yearlyRateBp,
  }));

export const EMI_PLANS = [
  ...plansOf('tamra', rupees(3_000), { 3: 1600, 6: 1600, 9: 1550, 12: 1500 }),
  ...plansOf('neelam', rupees(5_000), { 3: 1300, 6: 1400, 12: 1450 }),
  ...plansOf('panna', rupees(10_000), { 6: 1250, 9: 1350 }),
];

export const mainAccountRef = phone => `tamra:${phone}`;

const HANDLES =
  `tamra neelam kesar panna sagwan upi ybl ibl axl apl yapl rapl paytm fbpe airtel
  freecharge ikwik jio slice sbi icici kotak axisb barodampay pnb
  cnrb boi uboi unionbank centralbank indianbank iob uco idbi indus federal rbl aubank postbank`.split(
    /\s+/,
  );
const HANDLE_FAMILIES =
  /^(ok|pt|wa)\w+$|\.ifsc\.npci$|(hdfc|axis|yes|idfc)bank$/;

const isHandle = handle =>
  HANDLES.includes(handle) || HANDLE_FAMILIES.test(handle);

const titleCase = word => word[0].toUpperCase() + word.slice(1);

export const PERSON = { mcc: '0000', verified: false };

/** An address says what its owner is: `online` makes a verified shop, and `tea` or `kirana` a small one. */
function kindOf(vpa) {
  if (vpa === SHOP_VPA || vpa.includes('online')) {
    return { mcc: '5399', verified: true };
  }
  return /shop|store|mart|kirana|tapri|\btea\b/.test(vpa)
    ? { mcc: '5411', verified: false }
    : PERSON;
}

/** Payees at other banks are made up from the address. `nobody@…` and numbers ending in 99 do not exist. */
export function outsidePayee({ vpa, number }) {
  if (number) {
    return number.endsWith('99')
      ? null
      : outsidePayee({ vpa: `${number}@tamra` });
  }
  const [local, handle] = vpa.split('@');
  if (!isHandle(handle) || local.startsWith('nobody')) {
    return null;
  }
  const words = local.match(/[a-z]+/g) ?? [];
  const readsAsName = words.some(word => word.length > 2);
  return {
    vpa,
    name: readsAsName
      ? words.slice(0, 3).map(titleCase).join(' ')
      : madeUpName(local),
    ...kindOf(vpa),
  };
}
