import { listDeals } from '../../domains/catalogue/index.js';
import {
  boughtWith,
  historyOf,
  picksFor,
  runningBanners,
  worthBuyingAgain,
} from '../../domains/discovery/index.js';
import { listAddresses } from '../../domains/identity/index.js';
import { found } from '../../platform/errors.js';
import { fillRows, ROW_LENGTH } from './rows.js';

const WHOLE_ROW_LENGTH = 40;
const CAROUSEL_DEALS = 8;
const MAX_TILES = 16;
const MAX_LISTED_SECTIONS = 1000;

const tilesOf = ({ sections }, grocery) =>
  sections.slice(0, MAX_LISTED_SECTIONS).map(section => ({
    name: section.name,
    hindiName: section.hindiName,
    parent: section.parent,
    picture: section.picture,
    isGrocery: grocery,
    hasSubcategories: section.sections.length > 1,
  }));

const firstTiles = store => ({
  categories: tilesOf(store, store.grocery).slice(0, MAX_TILES),
  categoryCount: store.sections.length,
});

const bestSellerRows = ({ best, sections }, sectionRows) => [
  { kind: 'topSellers', picks: best },
  ...sections
    .slice(0, sections.length > 1 ? sectionRows : 0)
    .map(({ name, hindiName, parent, best: picks }) => ({
      kind: 'category',
      about: name,
      hindiName,
      parent,
      picks,
    })),
];

/** Each page is a function of the shopper's id that gives all that its screen shows. */
export function createPages(ctx, recommender) {
  // A shop that sells only groceries shows them on Home too.
  async function mainStore() {
    const shop = await recommender.store(false);
    return shop.isEmpty ? recommender.store(true) : shop;
  }

  async function homeRows(userId, store) {
    const history = await historyOf(ctx, userId);
    const views = history.filter(event => event.kind === 'view');
    const [picks, alike, trending] = await Promise.all([
      picksFor(ctx.replica, recommender, history),
      views[0] ? recommender.similarTo(views[0].productId) : [],
      recommender.trending(store.grocery),
    ]);
    const shown = new Set(alike.slice(0, ROW_LENGTH).map(pick => pick.groupId));
    return [
      {
        kind: 'pickedForYou',
        picks: picks.filter(pick => !shown.has(pick.groupId)),
      },
      { kind: 'recentlyViewed', picks: views },
      { kind: 'becauseYouViewed', about: views[0]?.title, picks: alike },
      { kind: 'buyAgain', picks: worthBuyingAgain(history) },
      { kind: 'trending', picks: trending },
      ...bestSellerRows(store, 3),
    ];
  }

  async function groceryRows(userId, store) {
    const [history, trending] = await Promise.all([
      historyOf(ctx, userId),
      recommender.trending(true),
    ]);
    const groceries = history.filter(event => event.isGrocery);
    return [
      { kind: 'buyAgain', picks: worthBuyingAgain(groceries) },
      { kind: 'trending', picks: trending },
      ...bestSellerRows(store, 5),
    ];
  }

  const fronts = {
    home: { openStore: mainStore, rowsOf: homeRows },
    grocery: {
      openStore: () => recommender.store(true),
      rowsOf: groceryRows,
      grocery: true,
    },
  };

  return {
    async front(userId, name) {
      await recommender.refresh();
      const { openStore, rowsOf, grocery } = fronts[name];
      const store = await openStore();
      const [rows, deals, banners, [address = null]] = await Promise.all([
        rowsOf(userId, store).then(all => fillRows(ctx, { userId, rows: all })),
        listDeals(ctx.replica, { userId, grocery, limit: CAROUSEL_DEALS }),
        runningBanners(ctx.replica, name),
        listAddresses(ctx, userId),
      ]);
      return { ...firstTiles(store), address, banners, deals, rows };
    },

    async wholeRow(userId, name, kind) {
      await recommender.refresh();
      const { openStore, rowsOf } = fronts[name];
      const rows = await rowsOf(userId, await openStore());
      const [row] = await fillRows(ctx, {
        userId,
        rows: rows.filter(each => each.kind === kind),
        length: WHOLE_ROW_LENGTH,
      });
      return row ?? { kind, items: [] };
    },

    async category(userId, { name, grocery }) {
      await recommender.refresh();
      const store = await (grocery ? recommender.store(true) : mainStore());
      if (!name) {
        return {
          categories: tilesOf(store, store.grocery),
          subcategories: store.sections
            .flatMap(each => tilesOf(each, store.grocery))
            .slice(0, MAX_LISTED_SECTIONS),
          rows: [],
        };
      }
      const subcategories = store.categories.flatMap(each => each.sections);
      const section = found(
        [...store.categories, ...subcategories].find(
          each => each.name === name,
        ),
        'category',
      );
      return {
        categories: tilesOf(section, store.grocery),
        rows: await fillRows(ctx, { userId, rows: bestSellerRows(section, 6) }),
      };
    },

    async related(userId, productId) {
      await recommender.refresh();
      const { groupId } = found(
        await ctx.replica.db
          .one`select group_id from product_listings where id = ${productId}`,
        'product',
      );
      const [partners, alike] = await Promise.all([
        boughtWith(ctx.replica, [groupId]),
        recommender.similarTo(productId),
      ]);
      const rows = [
        { kind: 'boughtTogether', picks: partners },
        { kind: 'similar', picks: alike },
      ];
      return { rows: await fillRows(ctx, { userId, rows }) };
    },
  };
}
