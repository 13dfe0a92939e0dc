import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCouponOffers } from '../../api/cart';
import { useRatings } from '../../api/ratings';
import { useDeliveryEstimate, useRelated } from '../../api/storefront';
import { QueryState, Screen, Skeleton } from '../../components';
import { CartButton, ProductRows } from '../../components/shop';
import { useAskedPincode } from '../../stores/askedPincode';
import { BuyBar } from './BuyBar';
import { Delivery } from './Delivery';
import { Facts } from './Facts';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { Offers } from './Offers';
import { OptionPicker } from './OptionPicker';
import { ProductDeal } from './ProductDeal';
import { ProductFrame } from './ProductFrame';
import { Quantity } from './Quantity';
import { Ratings } from './Ratings';
import { TryOnButton } from './TryOnButton';
import { useProductChoice } from './useProductChoice';

const skeleton = (
  <>
    <Skeleton height={300} radius="product" />
    <Skeleton width="80%" height={20} />
    <Skeleton width="50%" height={32} />
    <Skeleton height={120} radius="card" />
  </>
);

function ProductPage({ opened }) {
  const { t } = useTranslation('product');
  const { id, card } = opened;
  const choice = useProductChoice(opened);
  const { query, product, unchosenSize } = choice;
  const [wanted, setWanted] = useState(1);
  const delivery = useDeliveryEstimate(choice.variantId, useAskedPincode());
  const coupons = useCouponOffers();
  const ratings = useRatings(id);
  const related = useRelated(id);
  // What the card knew is painted first, without waiting for all that lies beneath it.
  const isWhole = useDeferredValue(true, false);

  if (!product) {
    return (
      <Screen title={t('title')} right={<CartButton />}>
        <QueryState query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return (
    <ProductFrame
      product={product}
      gallery={
        <Gallery
          key={product.images[0]}
          product={product}
          previewSize={product.id === id && card?.pictureSize}
        />
      }
      footer={
        <BuyBar choice={choice} wanted={wanted} onAdded={() => setWanted(1)} />
      }
      onRefresh={query.refetch}
    >
      <Headline product={product} unchosenSize={unchosenSize} />
      {product.deal && <ProductDeal product={product} />}
      {isWhole && (
        <>
          <OptionPicker {...choice} />
          <Quantity
            product={product}
            isSettled={!unchosenSize}
            wanted={wanted}
            onChange={setWanted}
          />
          <TryOnButton product={product} />
          {product.stock > 0 && (
            <>
              <Delivery product={product} query={delivery} />
              <Offers product={product} coupons={coupons.data ?? []} />
            </>
          )}
          <Facts product={product} unchosenSize={unchosenSize} />
          <Ratings productId={id} product={product} query={ratings} />
          <ProductRows rows={related.data?.rows ?? []} />
        </>
      )}
    </ProductFrame>
  );
}

export const ProductScreen = ({ route: { params } }) => (
  <ProductPage key={params.id} opened={params} />
);
