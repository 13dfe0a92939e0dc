import { useId } from 'react';
import { Icon } from './Icon.jsx';

export function Card({ icon, title, note, children }) {
  const id = useId();
  return (
    <section className="card" aria-labelledby={id}>
      <header>
        <Icon path={icon} />
        <h2 id={id}>{title}</h2>
        {note}
      </header>
      <div className="stack">{children}</div>
    </section>
  );
}
