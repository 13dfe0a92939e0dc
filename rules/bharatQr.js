/* eslint-disable no-bitwise */
import { Refusal } from './refusal.js';

const NPCI_APPLICATION = 'A000000524';
const RUPEE_CURRENCY = '356';

function utf8Bytes(character) {
  const point = character.codePointAt(0);
  if (point < 0x80) {
    return [point];
  }
  const tailLength = point < 0x800 ? 1 : point < 0x10000 ? 2 : 3;
  const bytes = [((0xff80 >> tailLength) & 0xff) | (point >> (6 * tailLength))];
  for (let place = tailLength - 1; place >= 0; place--) {
    bytes.push(0x80 | ((point >> (6 * place)) & 0x3f));
  }
  return bytes;
}

function checksum(text) {
  let crc = 0xffff;
  for (const byte of [...text].flatMap(utf8Bytes)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function readFields(text = '') {
  const characters = [...text];
  const slice = (from, to) => characters.slice(from, to).join('');
  const fields = {};
  let at = 0;
  while (/^\d{4}$/.test(slice(at, at + 4))) {
    const end = at + 4 + Number(slice(at + 2, at + 4));
    const value = slice(at + 4, end).trim();
    if (value && end <= characters.length) {
      (fields[slice(at, at + 2)] ??= []).push(value);
    }
    at = end;
  }
  return { whole: at === characters.length, all: tag => fields[tag] ?? [] };
}

export function readBharatQr(text) {
  if (text.slice(-8).toUpperCase() !== `6304${checksum(text.slice(0, -4))}`) {
    throw new Refusal('badChecksum', 'This code is damaged. Scan it again.');
  }
  const { whole, all } = readFields(text);
  const inside = (tag, innerTag) =>
    all(tag).flatMap(value => readFields(value).all(innerTag));
  const payees = inside('26', '01');
  const application = inside('26', '00')[0]?.toUpperCase();
  if (!whole || application !== NPCI_APPLICATION || payees.length === 0) {
    return null;
  }
  return {
    payees,
    amounts: all('54'),
    minimums: inside('26', '02'),
    inRupees: all('53').every(currency => currency === RUPEE_CURRENCY),
    name: all('59')[0],
    note: inside('62', '08')[0],
    ref: inside('27', '01')[0],
  };
}
