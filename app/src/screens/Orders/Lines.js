import { formatRupees } from '@potli/rules';
import { wholeName } from '@potli/rules/titles.js';
import { StyleSheet, View } from 'react-native';
import { Disc, Row, Text } from '../../components';
import { LinePicture } from '../../components/shop';
import { space } from '../../constants/theme';

const MAX_PICTURES = 3;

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

export const LineTitles = ({ lines, numberOfLines }) => (
  <Text variant="caption" color="quiet" numberOfLines={numberOfLines}>
    {lines.map(wholeName).join(' · ')}
  </Text>
);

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

const styles = StyleSheet.create({
  total: { flexGrow: 1, alignItems: 'flex-end' },
  qty: { position: 'absolute', top: -space.xs, right: -space.xs },
});
