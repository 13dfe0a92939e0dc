import { DAY_S, HOUR_S, MINUTE_S } from '../../../../rules/time.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { wholeNumber } from '../../../platform/settings.js';
import { consumeAll, networkOf, refusalOf } from './limits.js';
import { findUserByPhone } from './users.js';

export const smsSettings = {
  CODES_PER_ADDRESS_PER_HOUR: wholeNumber({ default: 200 }),
  CODES_TO_NEW_NUMBERS_PER_HOUR: wholeNumber({ default: 1000 }),
};

const OF_A_NUMBER = [
  { name: 'codes', max: 5, windowS: 15 * MINUTE_S },
  { name: 'codesDaily', max: 20, windowS: DAY_S },
];

// Kept apart from the number's own allowance, so that a blocked address cannot use that up.
const OF_A_NUMBER_WHEN_BLOCKED = [
  { name: 'spareCodes', max: 2, windowS: 15 * MINUTE_S },
  { name: 'spareCodesDaily', max: 5, windowS: DAY_S },
];

// A blocked address can tell from the answer whether a number has an account. This bounds how many it learns.
const ASKS_PER_CODE = 50;

const hourly = (name, max) => ({ name, max, windowS: HOUR_S });

/** Bounds the SMS bill. A carrier puts thousands behind one address, so known users get through a blocked one. */
export async function limitSmsCodes(ctx, phone, address) {
  const { CODES_PER_ADDRESS_PER_HOUR: perAddress } = ctx.settings;
  const { CODES_TO_NEW_NUMBERS_PER_HOUR: inAll } = ctx.settings;
  const network = networkOf(address);
  const forNumber = limit => [limit, phone];

  const asks = hourly('codeAsksByAddress', perAddress * ASKS_PER_CODE);
  await consumeRateLimit(ctx, asks, network);
  const block = await refusalOf(
    consumeRateLimit(ctx, hourly('codesByAddress', perAddress), network),
  );
  const isKnown = Boolean(await findUserByPhone(ctx, phone));

  if (!block) {
    await consumeAll(ctx, [
      ...OF_A_NUMBER.map(forNumber),
      ...(isKnown ? [] : [[hourly('codesToNewNumbers', inAll), 'all']]),
    ]);
  } else if (isKnown) {
    await consumeAll(ctx, [
      ...OF_A_NUMBER_WHEN_BLOCKED.map(forNumber),
      [hourly('spareCodesByAddress', perAddress), network],
    ]);
  } else {
    throw block;
  }
}
