import { usePrefetchQuery } from '@tanstack/react-query';
import { useMe } from '../api/account';
import { featuresQuery } from '../api/features';
import { useSession } from '../api/session';
import * as Routes from '../constants/routes.js';
import {
  nameRoutes,
  offerRoutes,
  signInRoutes,
  usePasskeyOffer,
} from '../screens/SignIn';
import { useUpdate } from '../stores/update';
import { hosts, stackRoutes } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';
import { UpdateNeeded } from './UpdateNeeded';

const appRoutes = [{ name: Routes.Tabs, component: Tabs }, ...stackRoutes];

const OPEN_TO_ALL = [Routes.About, Routes.LegalText];
const signedOutRoutes = [
  ...signInRoutes,
  ...stackRoutes.filter(({ name }) => OPEN_TO_ALL.includes(name)),
];

function SignedIn() {
  usePrefetchQuery(featuresQuery);
  const isNewUser = useMe().data?.name === '';
  const passkeyOffer = usePasskeyOffer();
  if (isNewUser) {
    return <Stack key="name" routes={nameRoutes} />;
  }
  if (passkeyOffer.isOpen) {
    return <Stack key="offer" routes={offerRoutes} />;
  }
  return (
    <Stack key="app" routes={appRoutes}>
      {hosts.map((Host, index) => (
        <Host key={index} />
      ))}
    </Stack>
  );
}

export function RootNavigator() {
  const { signIn } = useSession();
  const update = useUpdate();
  if (update.isNeeded) {
    return <UpdateNeeded storeUrl={update.storeUrl} />;
  }
  return signIn ? <SignedIn /> : <Stack routes={signedOutRoutes} />;
}
