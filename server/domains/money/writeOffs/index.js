export { answerChargeback } from './chargebacks.js';
export { takeBackWriteOffs, writeOffDifference } from './differences.js';
export { postWriteOff } from './posting.js';
