import { MINUTE_S } from '../../../rules/time.js';
import { saveProducts } from '../../../server/domains/catalogue/index.js';
import { addDemoBanners } from './banners.js';
import { topUpDeals } from './deals.js';
import { nameCategoriesInHindi } from './hindiNames.js';
import { emojiInUse, pictureRoutes } from './pictures/routes.js';
import { demoProducts } from './products.js';

const TOP_UP_MS = 10 * MINUTE_S * 1000;

export default {
  build: emojiInUse,
  open() {
    let topUp;
    let timer;
    return {
      routes: pictureRoutes,
      async seed(ctx, { sampleData }) {
        if (!sampleData) {
          return;
        }
        const products = demoProducts();
        if (!(await ctx.db.one`select id from products limit 1`)) {
          await saveProducts(ctx, products);
          await nameCategoriesInHindi(ctx);
          await addDemoBanners(ctx, products);
        }
        topUp = () => topUpDeals(ctx, products);
        await topUp();
        const warn = err => ctx.log.warn({ err }, 'could not add demo deals');
        timer = setInterval(() => topUp().catch(warn), TOP_UP_MS).unref();
      },
      clockMoved: () => topUp?.(),
      close: () => clearInterval(timer),
    };
  },
};
