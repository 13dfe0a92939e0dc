export { Refusal } from './refusal.js';
export { discountPercent, formatRupees } from './money.js';
export {
  parseAmount,
  parseEmail,
  parseMobile,
  parseName,
  parsePincode,
  parseSignInCode,
  parseVpa,
} from './typedInput.js';
export { parseUpiQr } from './upiQr.js';
