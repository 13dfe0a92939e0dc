import { mdiAlertCircleOutline, mdiCloudAlertOutline } from '@mdi/js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';

export const Empty = ({ icon, title, text, children }) => (
  <div className="empty">
    <Icon path={icon} />
    <strong>{title}</strong>
    <p>{text}</p>
    {children}
  </div>
);

export const Notice = ({ tone = 'caution', children }) => (
  <div
    className={`notice ${tone}`}
    role={tone === 'negative' ? 'alert' : 'note'}
  >
    <Icon path={mdiAlertCircleOutline} />
    <p className="typed">{children}</p>
  </div>
);

/** Calls `children` with a query's data, and shows its loading and error states until then. */
export function Loaded({ query, children }) {
  const { data, error, isFetching, refetch } = query;
  if (data) {
    return (
      <>
        {error && <Notice>This may be out of date. {error.message}</Notice>}
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <div role="alert">
        <Empty
          icon={mdiCloudAlertOutline}
          title="This did not load"
          text={error.message}
        >
          <Button busy={isFetching} onClick={() => refetch()}>
            Retry
          </Button>
        </Empty>
      </div>
    );
  }
  return (
    <div className="skeleton stack" role="progressbar" aria-label="Loading">
      <div />
      <div />
      <div />
    </div>
  );
}
