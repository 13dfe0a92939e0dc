import { mdiMagnify } from '@mdi/js';
import { useForm } from 'react-hook-form';
import { Link, useLocation, useSearchParams } from 'wouter';
import { withQuery } from '../api/client.js';
import { formatCount } from '../utils/words.js';
import { Button } from './Button.jsx';

/** Filters live in the address, so that Back, reload and a pasted link all keep them. */
export const useFilters = () => Object.fromEntries(useSearchParams()[0]);

export const Count = ({ value }) =>
  value > 0 && <span className="count">{formatCount(value)}</span>;

export const Tabs = ({ path, tabs, current }) => (
  <nav className="row" aria-label="Status">
    {tabs.map(({ title, status, count }) => (
      <Link
        key={title}
        className="chip"
        href={withQuery(path, { status })}
        aria-current={status === current && 'page'}
      >
        {title} <Count value={count} />
      </Link>
    ))}
  </nav>
);

/** A search drops the other filters, but for those that are `kept`. */
export function SearchBox({ label, path, kept }) {
  const [, navigate] = useLocation();
  const { register, handleSubmit } = useForm({
    values: { q: useFilters().q ?? '' },
  });
  const search = ({ q }) => navigate(withQuery(path, { ...kept, q: q.trim() }));
  return (
    <form className="search" role="search" onSubmit={handleSubmit(search)}>
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={100}
        {...register('q')}
      />
      <Button type="submit" kind="primary" icon={mdiMagnify}>
        Find
      </Button>
    </form>
  );
}
