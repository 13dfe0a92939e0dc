import { Pictured } from '../../components/Picture.jsx';
import { RowLink } from '../../components/Table.jsx';
import { describeVariant, formatCount } from '../../utils/words.js';

export const WithdrawnPill = () => (
  <span className="pill neutral">Withdrawn</span>
);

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
    if (status === 'withdrawn') {
      return <WithdrawnPill />;
    }
    return onHand > 0 ? (
      formatCount(onHand)
    ) : (
      <span className="pill negative">Sold out</span>
    );
  },
};
