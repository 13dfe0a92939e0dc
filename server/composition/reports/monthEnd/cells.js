import { decimalFromPaise } from '../../../../rules/money.js';
import { stateWithCode } from '../../../../rules/states.js';
import { istDay } from '../../../../rules/time.js';
import { verbatim } from '../../../platform/tables/index.js';

// A cell is a function of its row.

export const field = name => row => row[name];

export const fixed = text => () => text;

export const blank = fixed('');

export const amount = name => row =>
  verbatim((row[name] < 0 ? '-' : '') + decimalFromPaise(Math.abs(row[name])));

export const dayOf = name => row => istDay(row[name]);

export const rate = ({ rateBp }) => rateBp / 100;

export const placeOfSupply = ({ placeOfSupply: code }) =>
  code && [code, stateWithCode(code)?.name].filter(Boolean).join('-');
