export { AddToCart } from './AddToCart';
export { useBasketBar } from './BasketBar';
export { CartButton } from './CartButton';
export {
  CategoryGrid,
  CategoryTile,
  PictureTile,
  useTileGrid,
} from './CategoryTiles';
export { DealCard } from './DealCard';
export { DealCountdown, DealStrip } from './DealStatus';
export { LinePicture, LineRow } from './LineRow';
export { MemberPerkNote } from './MemberPerkNote';
export { OrderSums, Saving, TotalRow } from './OrderSums';
export { DiscountPill, Price } from './Price';
export {
  ProductGrid,
  ProductGridSkeleton,
  useProductGrid,
} from './ProductGrid';
export { ProductRows } from './ProductRows';
export { EACH_STAR, RatingCount, Stars } from './Stars';
export { Storefront, StorefrontSkeleton } from './Storefront';
