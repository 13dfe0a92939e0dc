import { Refusal } from '@potli/rules';
import { useEffect, useRef, useState } from 'react';
import { watchForLeaving } from '../device/appState';
import { upiPad } from '../device/upiPad';

const POLL_MS = 1500;
// Well past the life of the bank's token, for when the server cannot be reached to say so.
const MOST_POLLS = 40;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

async function untilAnswered(binding, signal) {
  for (let polls = 0; polls < MOST_POLLS && !signal.aborted; polls++) {
    const answer = await binding.read().catch(error => {
      if (error.isRefusal) {
        throw error;
      }
    });
    if (answer && answer.status !== 'pending') {
      return answer;
    }
    await pause(POLL_MS);
  }
  return { status: 'expired' };
}

async function bind(binding, simId, signal) {
  const { to, text } = await binding.start(await upiPad().device());
  if (signal.aborted || !(await upiPad().bind({ to, text, simId }))) {
    throw new Refusal('smsNotSent');
  }
  const answer = await untilAnswered(binding, signal);
  if (answer.status === 'wrongNumber') {
    throw new Refusal('wrongSim');
  }
  if (answer.status !== 'bound') {
    throw new Refusal('smsNotReceived');
  }
  return answer;
}

/**
 * Proves the SIM to the bank, through a `binding` of `{start(device), read()}`. `verify(simId)`
 * ends in `onBound(answer)` or in an `error`. NPCI has a try abandoned once the user leaves the app.
 */
export function useBinding(binding, onBound) {
  const [progress, setProgress] = useState({});
  const underWay = useRef(null);
  useEffect(() => () => underWay.current?.abort(), []);

  async function verify(simId) {
    const attempt = new AbortController();
    const { signal } = attempt;
    underWay.current = attempt;
    function end(outcome) {
      if (!signal.aborted) {
        attempt.abort();
        setProgress(outcome);
        if (outcome.answer) {
          onBound(outcome.answer);
        }
      }
    }
    signal.addEventListener(
      'abort',
      watchForLeaving(() => end({ error: new Refusal('leftWhileVerifying') })),
    );
    setProgress({ isVerifying: true });
    end(
      await bind(binding, simId, signal).then(
        answer => ({ answer }),
        error => ({ error }),
      ),
    );
  }
  return { ...progress, verify };
}
