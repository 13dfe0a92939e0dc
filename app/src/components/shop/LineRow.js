import { formatRupees } from '@potli/rules';
import { brandedTitle } from '@potli/rules/titles.js';
import { variantFacts } from '../../utils/variants';
import { ListRow } from '../ListRow';
import { ProductPicture } from '../ProductPicture';

export const LinePicture = ({ line }) => (
  <ProductPicture image={line.image} size={48} />
);

/** A line of an order: `{title, options, image, qty, priceP}`. */
export function LineRow({ line, ...row }) {
  const amount = `${line.qty} × ${formatRupees(line.priceP)}`;
  return (
    <ListRow
      left={<LinePicture line={line} />}
      title={brandedTitle(line)}
      subtitle={[...variantFacts(line), amount].join(' · ')}
      numberOfLines={2}
      {...row}
    />
  );
}
