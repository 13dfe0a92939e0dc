import { mdiAlertCircleOutline } from '@mdi/js';
import { ErrorBoundary } from 'react-error-boundary';
import { useLocation, useSearch } from 'wouter';
import { Button } from './Button.jsx';
import { Empty } from './States.jsx';

const Crashed = ({ error }) => (
  <div role="alert">
    <Empty
      icon={mdiAlertCircleOutline}
      title="This page could not be shown"
      text={`What you had saved is safe. If reloading does not help, pass this on to whoever runs Potli: ${error.message}`}
    >
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </Empty>
  </div>
);

/** Shows a way on in place of children that throw while they render. Going to another page clears it. */
export function CrashBoundary({ children }) {
  const [path] = useLocation();
  const search = useSearch();
  return (
    <ErrorBoundary FallbackComponent={Crashed} resetKeys={[path, search]}>
      {children}
    </ErrorBoundary>
  );
}
