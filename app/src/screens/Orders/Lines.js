import { formatRupees } from '@potli/rules';
import { sumOf } from '@potli/rules/money.js';
import { StyleSheet, View } from 'react-native';
import { Disc, ListRow, Row, Text } from '../../components';
import { ProductPicture } from '../../components/ProductPicture';
import { space } from '../../constants/theme';

const PICTURE_SIZE = 48;
const MAX_PICTURES = 3;

export const unitsIn = lines => sumOf(lines, line => line.qty);

const LinePicture = ({ line }) => (
  <ProductPicture image={line.image} size={PICTURE_SIZE} />
);

/** The first few lines as pictures, each with its quantity. */
function LinePictures({ lines }) {
  const moreCount = lines.length - MAX_PICTURES;
  return (
    <Row aria-hidden>
      {lines.slice(0, MAX_PICTURES).map(line => (
        <View key={line.productId}>
          <LinePicture line={line} />
          {line.qty > 1 && (
            <Disc size={20} color="navy" style={styles.qty}>
              <Text
                variant="caption"
                weight="bold"
                color="brass"
                allowFontScaling={false}
              >
                {line.qty}
              </Text>
            </Disc>
          )}
        </View>
      ))}
      {moreCount > 0 && (
        <Text variant="label" color="quiet">
          +{moreCount}
        </Text>
      )}
    </Row>
  );
}

export function LinesAndTotal({ order, caption }) {
  return (
    <Row spread wrap>
      <LinePictures lines={order.lines} />
      <View style={styles.total}>
        <Text variant="caption" color="quiet">
          {caption}
        </Text>
        <Text variant="heading">{formatRupees(order.totalP)}</Text>
      </View>
    </Row>
  );
}

export function LineRow({ line, ...row }) {
  const details = [
    ...Object.values(line.options).filter(
      value => !line.title.endsWith(` ${value}`),
    ),
    `${line.qty} × ${formatRupees(line.priceP)}`,
  ];
  return (
    <ListRow
      left={<LinePicture line={line} />}
      title={line.title}
      subtitle={details.join(' · ')}
      numberOfLines={2}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, alignItems: 'flex-end' },
  qty: { position: 'absolute', top: -space.xs, right: -space.xs },
});
