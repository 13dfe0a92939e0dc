export const PINCODE_MASK = [/\d/, /\d/, /\d/, ' ', /\d/, /\d/, /\d/];
