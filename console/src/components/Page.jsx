import { mdiChevronLeft } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { Link } from 'wouter';
import { Icon } from './Icon.jsx';

/** Takes the focus when it opens, so that Tab and a screen reader start from its heading. */
export function Page({ title, badge, back, actions, children }) {
  const heading = useRef(null);
  useEffect(() => {
    heading.current.focus();
  }, []);
  return (
    <div className="page">
      <title>{`${title} · Potli console`}</title>
      <header className="row">
        {back && (
          <Link
            className="back"
            href={back.href}
            aria-label={`Back to ${back.label}`}
          >
            <Icon path={mdiChevronLeft} />
          </Link>
        )}
        <h1 ref={heading} tabIndex={-1}>
          {title}
        </h1>
        {badge}
        <div className="row end">{actions}</div>
      </header>
      {children}
    </div>
  );
}
