import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { tappedNotices } from '../device/notifications';
import { push } from '../device/push';
import { api } from './client';
import { receiveNotice } from './notices';
import { queryClient } from './queryClient';
import { currentSignIn } from './session';

const DEVICE = ['device'];

// A query, so that it waits for a connection, and is tried again until the server has the token.
const registration = {
  queryKey: DEVICE,
  queryFn: async () =>
    api.put('/device', {
      token: await push().register(),
      platform: Platform.OS,
    }),
  staleTime: Infinity,
};

export const useDeviceRegistration = () =>
  useQuery({ ...registration, enabled: Boolean(push()) });

async function registerAgain() {
  await queryClient.resetQueries({ queryKey: DEVICE });
  await queryClient.prefetchQuery(registration);
}

/** A push may start the process with no screen at all. A phone that is signed out shows nothing. */
export function listenToPush(sessionRestored) {
  const ifSignedIn = act => async argument => {
    await sessionRestored;
    if (currentSignIn()) {
      await act(argument);
    }
  };
  push()?.onMessage(ifSignedIn(receiveNotice));
  push()?.onTokenChange?.(ifSignedIn(registerAgain));
  push()?.onOpen?.(tappedNotices.put);
}
