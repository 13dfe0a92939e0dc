import { AmountScreen } from './AmountScreen';
import { SendMoneyScreen } from './SendMoneyScreen';

export { UpiLinks as Host } from './UpiLinks';

export const screens = { SendMoney: SendMoneyScreen, Amount: AmountScreen };
