import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Carousel } from './Carousel';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductGrid';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

const renderCard = ({ item }) => (
  <ProductCard product={item} width={156} pictureSize={104} />
);

/** A titled part of a storefront page. `badge` sits beside the title. */
export function Shelf({ title, subtitle, badge, onSeeAll, children }) {
  const { t } = useTranslation('product');
  const seeAll = onSeeAll && {
    label: t('common:seeAll'),
    spokenLabel: t('seeAllOf', { title }),
    onPress: onSeeAll,
  };
  return (
    <View role="group" aria-label={title} style={styles.shelf}>
      <View>
        <SectionTitle title={title} action={seeAll}>
          {badge}
        </SectionTitle>
        {Boolean(subtitle) && (
          <Text
            variant="caption"
            color="quiet"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** One of the server's rows: `{kind, about, items}`. */
function ProductRow({ row: { kind, about, items }, asGrid, onSeeAll }) {
  const { t } = useTranslation('product');
  return (
    <Shelf
      title={t(`rows.${kind}`, { about })}
      subtitle={kind === 'becauseYouViewed' && about}
      onSeeAll={onSeeAll}
    >
      {asGrid ? (
        <ProductGrid products={items} />
      ) : (
        <Carousel
          data={items}
          keyExtractor={item => item.groupId}
          renderItem={renderCard}
        />
      )}
    </Shelf>
  );
}

/** Each row scrolls sideways, except that of the kind `gridRow`. */
export const ProductRows = ({ rows, gridRow, onSeeAll }) =>
  rows.map(row => (
    <ProductRow
      key={`${row.kind} ${row.about}`}
      row={row}
      asGrid={row.kind === gridRow}
      onSeeAll={onSeeAll && (() => onSeeAll(row))}
    />
  ));

const styles = StyleSheet.create({
  shelf: { gap: space.md, paddingTop: space.xs },
  subtitle: { maxWidth: '80%' },
});
