import { setTimeout as wait } from 'node:timers/promises';
import { sendJson } from '../../dev/support/http.js';
import { MINUTE_S } from '../../rules/time.js';

// On a slow machine a minute lasts longer, or every payment would time out before it was approved.
const PAYMENTS_PER_MINUTE = 25;
const LONGEST_MINUTE_S = 5;
// A frozen process misses the clock's moves. This many lapse its jobs' leases, yet leave it right about NPCI's peak hours.
const MAX_MINUTES_MISSED = 8;
const LATE_ANSWER_MINUTES = 10;

async function untilNextMinute({ market, isDone }) {
  const enough = market.paymentIds.size + PAYMENTS_PER_MINUTE;
  for (let seconds = 1; seconds <= LONGEST_MINUTE_S; seconds++) {
    await wait(1000);
    if (market.paymentIds.size >= enough || isDone()) {
      return;
    }
  }
}

/** A minute passes each second, so that payments time out and orders expire during the run. */
export async function hurryTheClock(run) {
  const { potli, fleet, market, isDone } = run;
  const beingHeard = [];
  for (let minute = 1; !isDone(); minute++) {
    await untilNextMinute(run);
    if (minute % LATE_ANSWER_MINUTES === 0) {
      await market.giveLateAnswers();
    }
    potli.ctx.clock.advance(MINUTE_S);
    const replies = [potli.urls.bank, ...fleet.urls].map(url =>
      sendJson('POST', `${url}/clock-moved`, { runsJobs: false }),
    );
    if (beingHeard.push(Promise.allSettled(replies)) === MAX_MINUTES_MISSED) {
      await beingHeard.shift();
    }
  }
}
