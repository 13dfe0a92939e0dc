import { formatRupees } from '@potli/rules';
import { Link } from 'wouter';
import { formatTime } from '../utils/time.js';
import { Button } from './Button.jsx';
import { Empty, Loaded } from './States.jsx';

/** A column is `{title, cell(row), end?}`. */
export const Table = ({ label, columns, rows }) => (
  <div className="table">
    <table aria-label={label}>
      <thead>
        <tr>
          {columns.map(({ title, end }) => (
            <th key={title} scope="col" className={end && 'end'}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={row.id ?? index}>
            {columns.map(({ title, end, cell }) => (
              <td key={title} className={end && 'end'}>
                {cell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  </div>
);

/** A table over `useList`. `empty` holds the props of `Empty`. */
export const PagedTable = ({ list, empty, ...table }) => (
  <Loaded query={list}>
    {rows => (
      <>
        {rows.length > 0 ? (
          <Table rows={rows} {...table} />
        ) : (
          <Empty {...empty} />
        )}
        {list.hasNextPage && (
          <div className="row centred">
            <Button
              busy={list.isFetchingNextPage}
              onClick={() => list.fetchNextPage()}
            >
              Show more
            </Button>
          </div>
        )}
      </>
    )}
  </Loaded>
);

export const TwoLines = ({ children, below }) => (
  <div className="two-lines">
    <div>{children}</div>
    <small>{below}</small>
  </div>
);

/** Makes its whole row the link's target. */
export const RowLink = props => <Link className="opens" {...props} />;

export const timeColumn = (title, field) => ({
  title,
  end: true,
  cell: row => <time dateTime={row[field]}>{formatTime(row[field])}</time>,
});

export const moneyColumn = (title, field) => ({
  title,
  end: true,
  cell: row => formatRupees(row[field]),
});
