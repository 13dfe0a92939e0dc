import { CrashBoundary } from './CrashBoundary';
import { behindLock } from './Locked';
import { lacksPadFor, NoUpiPad } from './NoUpiPad';

/** What surrounds every screen. With a boundary each, one broken screen leaves the others working. */
export const screenLayout = screen => (
  <CrashBoundary navigation={screen.navigation}>
    {lacksPadFor(screen.route) ? (
      <NoUpiPad onBack={screen.navigation.goBack} />
    ) : (
      behindLock(screen)
    )}
  </CrashBoundary>
);
