import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithOwnHolds } from '../../api/cartStore';
import { useRatings } from '../../api/ratings';
import {
  reportView,
  useDeliveryEstimate,
  useProduct,
  useRelated,
} from '../../api/storefront';
import { QueryState, Screen, Skeleton } from '../../components';
import { CartButton, ProductRows } from '../../components/shop';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useAskedPincode } from '../../stores/askedPincode';
import { BuyBar } from './BuyBar';
import { DeliveryCard } from './DeliveryCard';
import { Description } from './Description';
import { Gallery, GALLERY_HEIGHT } from './Gallery';
import { Headline } from './Headline';
import { OptionPicker } from './OptionPicker';
import { ProductDeal } from './ProductDeal';
import { Ratings } from './Ratings';
import { TryOnButton } from './TryOnButton';

const skeleton = (
  <>
    <Skeleton height={GALLERY_HEIGHT} radius="product" />
    <Skeleton width="30%" />
    <Skeleton width="80%" height={20} />
    <Skeleton width="50%" height={32} />
    <Skeleton height={180} radius="card" />
  </>
);

function ProductPage({ id, card }) {
  const { t } = useTranslation('product');
  const [variantId, setVariantId] = useState(id);
  const query = useProduct(variantId, card?.product);
  const delivery = useDeliveryEstimate(variantId, useAskedPincode());
  const ratings = useRatings(id);
  const related = useRelated(id);
  const product = useWithOwnHolds(query.data);
  useRefetchOnFocus(query);
  useEffect(() => {
    reportView(variantId);
  }, [variantId]);

  return (
    <Screen
      title={product?.subcategory || product?.category || t('title')}
      right={<CartButton />}
      footer={product && <BuyBar key={product.id} product={product} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <>
            <Gallery
              key={product.images[0]}
              product={product}
              previewSize={product.id === id && card?.pictureSize}
            />
            <Headline product={product} />
            {product.deal && <ProductDeal product={product} />}
            <OptionPicker product={product} onChoose={setVariantId} />
            <TryOnButton product={product} />
            <DeliveryCard product={product} query={delivery} />
            {Boolean(product.description) && (
              <Description text={product.description} />
            )}
            <Ratings productId={id} product={product} query={ratings} />
            <ProductRows rows={related.data?.rows ?? []} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export const ProductScreen = ({ route: { params } }) => (
  <ProductPage key={params.id} {...params} />
);
