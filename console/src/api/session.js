import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** `staff` without a `token` is a sign-in that ran out: the page stays, under the sign-in form. */
export const useSession = create(
  persist(() => ({ token: null, staff: null }), { name: 'potli.console' }),
);

export const useIsSignedIn = () => useSession(({ token }) => Boolean(token));

window.addEventListener('storage', () => useSession.persist.rehydrate());
