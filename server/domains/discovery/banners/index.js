export {
  getBanner,
  listBanners,
  removeBanner,
  runningBanners,
  saveBanner,
} from './banners.js';
export { bannerRequest, bannerSchema } from './schemas.js';
