import { formatRupees, rupees } from './money.js';
import { Refusal } from './refusal.js';
import { tryParse } from './tryParse.js';
import { parseMobile, parseUpiNumber, parseVpa } from './typedInput.js';
import { parseUpiQr } from './upiQr.js';

export const TRANSFER_LIMIT_P = rupees(1_00_000);
export const GALLERY_LIMIT_P = rupees(2_000);
export const LARGE_FIRST_PAYMENT_P = rupees(5_000);
export const MAX_NOTE_LENGTH = 140;

/** The ways in which a payee's address reaches the app. */
export const ORIGINS = ['typed', 'scan', 'gallery', 'link'];

/** `{vpa}`, `{phone}` or a UPI `{number}` when the text is a whole one, or else undefined. */
export function addressIn(text) {
  const vpa = tryParse(parseVpa, text).value;
  const phone = tryParse(parseMobile, text).value;
  const number = tryParse(parseUpiNumber, text).value;
  return (vpa && { vpa }) ?? (phone && { phone }) ?? (number && { number });
}

/** The address under which UPI reaches a bank account. */
export const accountVpa = ({ account, ifsc }) =>
  `${account}@${ifsc}.ifsc.npci`.toLowerCase();

/** A UPI ID as people know it. That of an account is its number and IFSC. */
export const vpaLabel = vpa =>
  vpa.replace(/@(\w+)\.ifsc\.npci$/, (_, ifsc) => ` · ${ifsc.toUpperCase()}`);

export const hasGalleryLimit = (via, payee) =>
  via === 'gallery' && !payee.isVerifiedShop;

/** NPCI's rules for a code that the payer did not scan in person. */
export function checkOrigin({ via, amountP }, payee) {
  if (via === 'link' && !payee.isVerifiedShop) {
    throw new Refusal(
      'linkNotAllowed',
      'A link from another app can pay only a verified shop. Scan their code or type their UPI ID instead.',
    );
  }
  if (hasGalleryLimit(via, payee) && amountP > GALLERY_LIMIT_P) {
    throw new Refusal(
      'aboveGalleryLimit',
      `A code from the gallery can pay up to ${formatRupees(GALLERY_LIMIT_P)}, unless it is a verified shop’s.`,
    );
  }
}

/** The amount that a scanned code fixes, or null. A minimum makes its amount a suggestion. */
export const lockedAmountP = code =>
  code?.minAmountP === null ? code.amountP : null;

/** Gives back an amount that may be sent. `code` is what parseUpiQr read, if anything was scanned. */
export function checkTransferAmount(amountP, code) {
  const lockedP = lockedAmountP(code);
  if (lockedP && amountP !== lockedP) {
    throw new Refusal(
      'amountLocked',
      `This code is for exactly ${formatRupees(lockedP)}.`,
    );
  }
  if (code?.minAmountP > amountP) {
    const message = `This code asks for at least ${formatRupees(code.minAmountP)}.`;
    throw Object.assign(new Refusal('belowCodeMinimum', message), {
      minAmountP: code.minAmountP,
    });
  }
  if (amountP > TRANSFER_LIMIT_P) {
    throw new Refusal(
      'aboveTransferLimit',
      `UPI allows up to ${formatRupees(TRANSFER_LIMIT_P)} in one transfer.`,
    );
  }
  return amountP;
}

/** parseUpiQr, which also refuses a code that asks for more than one transfer may carry. */
export function parsePayableCode(text) {
  const code = parseUpiQr(text);
  checkTransferAmount(lockedAmountP(code) ?? code.minAmountP ?? 1, code);
  return code;
}

/** A note as one line. A scanned code's can hold anything, at any length. */
export const cleanNote = text =>
  [...(text ?? '')]
    .slice(0, MAX_NOTE_LENGTH)
    .map(letter => (letter < ' ' ? ' ' : letter))
    .join('')
    .replace(/\s+/g, ' ')
    .trim();
