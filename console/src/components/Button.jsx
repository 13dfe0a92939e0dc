import { mdiLoading } from '@mdi/js';
import { Icon } from './Icon.jsx';

const ignore = event => event.preventDefault();

/** `kind` is primary, secondary, danger or quiet. While `busy` it ignores presses but keeps the focus. */
export const Button = ({
  kind = 'secondary',
  icon,
  busy,
  onClick,
  children,
  ...rest
}) => (
  <button
    type="button"
    className={`button ${kind}`}
    aria-disabled={busy || undefined}
    onClick={busy ? ignore : onClick}
    {...rest}
  >
    {(busy || icon) && <Icon path={busy ? mdiLoading : icon} />}
    {children}
  </button>
);
