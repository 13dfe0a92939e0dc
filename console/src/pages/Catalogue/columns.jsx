import { Pictured } from '../../components/Picture.jsx';
import { RowLink } from '../../components/Table.jsx';
import { describeVariant, formatCount } from '../../utils/words.js';

/** Why a product is not on sale, by its status. */
export const OFF_SALE_PILLS = {
  withdrawn: <span className="pill neutral">Withdrawn</span>,
  unrated: <span className="pill caution">No GST rate</span>,
};

export const productColumn = {
  title: 'Product',
  cell: product => (
    <Pictured image={product.images[0]} below={describeVariant(product)}>
      <RowLink href={`/products/${product.id}`}>{product.title}</RowLink>
    </Pictured>
  ),
};

export const stockColumn = {
  title: 'On hand',
  end: true,
  cell({ onHand, status }) {
    if (OFF_SALE_PILLS[status]) {
      return OFF_SALE_PILLS[status];
    }
    return onHand > 0 ? (
      formatCount(onHand)
    ) : (
      <span className="pill negative">Sold out</span>
    );
  },
};
