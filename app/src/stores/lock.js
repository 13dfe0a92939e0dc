import { create } from 'zustand';
import { watchAppState } from '../device/appState';
import { unlockPhone } from '../device/phoneLock';
import { i18n } from '../i18n';
import { onSignOut } from './signOut';

// The lock's own prompt, the PIN pad and the gallery all take Potli out of the front for a while.
const AWAY_MS = 60_000;
const JUST_UNLOCKED_MS = 30_000;

const LOCKED = { unlockedAt: null, hasNoLock: false };

export const useLock = create(() => LOCKED);

const lock = () => useLock.setState(LOCKED);

onSignOut(lock);

// Setting the phone's clock back must not hold the lock open.
const isWithin = (ms, since) => Date.now() >= since && Date.now() - since < ms;

async function ask(title) {
  const answer = await unlockPhone({ title });
  if (answer !== 'refused') {
    useLock.setState({
      unlockedAt: Date.now(),
      hasNoLock: answer === 'noLock',
    });
  }
  return answer !== 'refused';
}

export const unlockPay = () => ask(i18n.t('pay:lock.prompt'));

/** The wallet has no PIN, so each use asks for the phone's lock, unless that was opened a moment ago. */
export const unlockWallet = async () =>
  isWithin(JUST_UNLOCKED_MS, useLock.getState().unlockedAt) ||
  ask(i18n.t('pay:lock.walletPrompt'));

/** Gives a function that stops the watch. That locks too, since Android may open a new window on this process much later. */
export function lockAfterAbsence() {
  let leftAt = null;
  const stopWatching = watchAppState(isInFront => {
    if (isInFront && leftAt && !isWithin(AWAY_MS, leftAt)) {
      lock();
    }
    leftAt = isInFront ? null : (leftAt ?? Date.now());
  });
  return () => {
    stopWatching();
    lock();
  };
}
