import { Fragment } from 'react';
import { Link } from 'wouter';
import { useRecord } from '../../api/queries.js';
import { Notice } from '../../components/States.jsx';
import { formatCount } from '../../utils/words.js';

export function UnratedProducts() {
  const { items, total } = useRecord('/unrated-products').data ?? {};
  return (
    total > 0 && (
      <Notice>
        Not on sale until they have a GST rate:{' '}
        {items.map(({ id, sku }, place) => (
          <Fragment key={id}>
            {place > 0 && ', '}
            <Link href={`/products/${id}`}>{sku}</Link>
          </Fragment>
        ))}
        {total > items.length &&
          ` and ${formatCount(total - items.length)} more`}
        . To set many at once, choose the catalogue’s list No GST rate.
      </Notice>
    )
  );
}
