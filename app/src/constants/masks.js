export const PINCODE_MASK = [/\d/, /\d/, /\d/, ' ', /\d/, /\d/, /\d/];
export const SIX_DIGITS_MASK = Array(6).fill(/\d/);
export const EXPIRY_MASK = [/\d/, /\d/, '/', /\d/, /\d/];
