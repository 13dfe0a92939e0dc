import { seededRandom } from './random.js';

const GIVEN =
  'Aarti Abhay Anjali Bhavna Chirag Deepa Farhan Gauri Harpreet Ishani Kabir Lata Meera Nikhil Rohan Sana Tenzin Uma Vikram Zoya'.split(
    ' ',
  );
const FAMILY =
  'Bora Deshmukh Dorjee Gill Iyer Joshi Kulkarni Menon Mirza Nair Qadri Rathi Reddy Sen Sethi Thomas Vartak Vora'.split(
    ' ',
  );

export function madeUpName(seed) {
  const random = seededRandom(seed);
  return `${random.pick(GIVEN)} ${random.pick(FAMILY)}`;
}
