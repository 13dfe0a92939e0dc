import { formatRupees } from '@potli/rules';
import { useId } from 'react';

export const formatShare = (share, digits = 0) =>
  `${(100 * share).toFixed(digits)}%`;

export function Rupees({ paise }) {
  const [whole, fraction] = formatRupees(paise).split('.');
  return (
    <b className="rupees">
      {whole}
      <span>.{fraction}</span>
    </b>
  );
}

/** `look` is a class of Overview.css. */
export function Panel({ title, note, look = '', children }) {
  const id = useId();
  return (
    <section className={`panel ${look}`} aria-labelledby={id}>
      <header>
        <h2 id={id}>{title}</h2>
        {note}
      </header>
      {children}
    </section>
  );
}

/** A list of `children`, or the words in `empty`. */
export const Lines = ({ empty, children }) =>
  children.length > 0 ? (
    <ul>{children}</ul>
  ) : (
    <p className="nothing">{empty}</p>
  );
