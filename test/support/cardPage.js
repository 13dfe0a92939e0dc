import { TEST_CARD } from '../../dev/standIns/bank/process/directory.js';

/** Sends the stand-in bank's card form, with no browser. */
export const payByCard = (pageUrl, fields) =>
  fetch(pageUrl, {
    method: 'POST',
    body: new URLSearchParams({ number: TEST_CARD, ...fields }),
  });
