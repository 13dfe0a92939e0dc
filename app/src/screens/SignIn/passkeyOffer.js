import { create } from 'zustand';
import { supportsPasskeys } from '../../device/passkeys';
import { hasScreenLock } from '../../device/phoneInfo';
import { onSignOut } from '../../stores/signOut';

export const usePasskeyOffer = create(() => ({ isOpen: false }));

/** Only a phone with a screen lock can make one. */
export async function openPasskeyOffer() {
  const isOpen = supportsPasskeys() && (await hasScreenLock());
  usePasskeyOffer.setState({ isOpen });
}

export const closePasskeyOffer = () =>
  usePasskeyOffer.setState({ isOpen: false });

onSignOut(closePasskeyOffer);
