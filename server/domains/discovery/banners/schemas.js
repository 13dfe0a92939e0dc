import { BANNER_LIMITS } from '../../../../rules/banners.js';
import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import {
  enumOf,
  nullable,
  object,
  string,
  text,
  time,
} from '../../../platform/schemas.js';

const name = text(PRODUCT_LIMITS.name, 0);

const needed = {
  front: enumOf(['home', 'grocery']),
  title: text(BANNER_LIMITS.title),
};

const optional = {
  subtitle: text(BANNER_LIMITS.subtitle, 0),
  hindiTitle: text(BANNER_LIMITS.title, 0),
  hindiSubtitle: text(BANNER_LIMITS.subtitle, 0),
  q: name,
  category: name,
  subcategory: name,
  brand: name,
  startsAt: time,
  endsAt: nullable(time),
};

export const bannerRequest = object(needed, optional);

export const bannerSchema = object({
  id: string,
  picture: nullable(string),
  ...needed,
  ...optional,
});
