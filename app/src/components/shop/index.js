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
export { unitPriceWords } from './PackLine';
export { discountWords, LowestPrice, Mrp } from './Price';
export { ProductGrid } from './ProductGrid';
export { ProductList } from './ProductList';
export { ProductRows } from './ProductRows';
export { RatingPill } from './RatingPill';
export { EACH_STAR, RatingCount, Stars } from './Stars';
export { Storefront, StorefrontSkeleton } from './Storefront';
export { Swatch } from './Swatch';
export { WishButton } from './WishButton';
