import { mdiChevronLeft } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { Link, useLocation, useSearchParams } from 'wouter';
import { withQuery } from '../api/client.js';
import { Icon } from './Icon.jsx';

// By path, so that going back from an order returns to the tab or search that it was opened from.
const lastAddresses = new Map();

/** Takes the focus when it opens, so that Tab and a screen reader start from its heading. */
export function Page({ title, badge, back, actions, children }) {
  const heading = useRef(null);
  useEffect(() => {
    heading.current.focus();
  }, []);

  const [path] = useLocation();
  const [filters] = useSearchParams();
  useEffect(() => {
    lastAddresses.set(path, withQuery(path, Object.fromEntries(filters)));
  }, [path, filters]);

  return (
    <div className="page">
      <title>{`${title} · Potli console`}</title>
      <header className="row">
        <div className="page-title">
          {back && (
            <Link
              className="back"
              href={lastAddresses.get(back.href) ?? back.href}
              aria-label={`Back to ${back.label}`}
            >
              <Icon path={mdiChevronLeft} />
            </Link>
          )}
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {badge}
        </div>
        <div className="row end">{actions}</div>
      </header>
      {children}
    </div>
  );
}
