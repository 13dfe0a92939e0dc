import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Later, QueryState, Screen, Skeleton } from '../../components';
import { CartButton } from '../../components/shop';
import { BuyBar } from './BuyBar';
import { Details } from './Details';
import { Gallery } from './Gallery';
import { Headline } from './Headline';
import { ProductDeal } from './ProductDeal';
import { ProductFrame } from './ProductFrame';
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
      <Later>
        <Details id={id} choice={choice} wanted={wanted} onWant={setWanted} />
      </Later>
    </ProductFrame>
  );
}

export const ProductScreen = ({ route: { params } }) => (
  <ProductPage key={params.id} opened={params} />
);
