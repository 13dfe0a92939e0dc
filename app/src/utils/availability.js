import { i18n } from '../i18n';

/** Such a product has a stock of 0, whatever is on the shelf. */
export const isOffSale = ({ status }) =>
  ['unrated', 'withdrawn'].includes(status);

/** Why a product with no stock cannot be bought. */
export const whyUnavailable = product =>
  isOffSale(product)
    ? i18n.t(`product:offSale.${product.status}`)
    : i18n.t('product:soldOut');
