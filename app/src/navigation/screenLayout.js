import { CrashBoundary } from './CrashBoundary';
import { behindLock } from './Locked';

/** What surrounds every screen. With a boundary each, one broken screen leaves the others working. */
export const screenLayout = screen => (
  <CrashBoundary navigation={screen.navigation}>
    {behindLock(screen)}
  </CrashBoundary>
);
