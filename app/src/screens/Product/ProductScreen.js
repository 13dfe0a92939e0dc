import { useEffect, useState } from 'react';
import { reportView, useProduct, useRelated } from '../../api/storefront';
import { QueryState, Screen, Skeleton } from '../../components';
import { CartButton } from '../../components/CartButton';
import { ProductRows } from '../../components/ProductRows';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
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

function ProductPage({ id }) {
  const [variantId, setVariantId] = useState(id);
  const query = useProduct(variantId);
  const related = useRelated(id);
  const product = query.data;
  useRefetchOnFocus(query);
  useEffect(() => {
    reportView(variantId);
  }, [variantId]);

  return (
    <Screen
      title={
        product && (product.subcategory || product.category || product.brand)
      }
      right={<CartButton />}
      footer={product && <BuyBar key={product.id} product={product} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={skeleton}>
        {() => (
          <>
            <Gallery key={product.images[0]} product={product} />
            <Headline product={product} />
            {product.deal && <ProductDeal product={product} />}
            <OptionPicker product={product} onChoose={setVariantId} />
            <TryOnButton product={product} />
            <DeliveryCard product={product} />
            {product.description !== '' && (
              <Description text={product.description} />
            )}
            <Ratings productId={id} product={product} />
            <ProductRows rows={related.data?.rows ?? []} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export const ProductScreen = ({ route: { params } }) => (
  <ProductPage key={params.id} id={params.id} />
);
