import {
  endInStore,
  FILM,
  PREMIUM,
  SERIES,
  titleNamed,
  watchTo,
} from '../../../harness/video.js';

/** Opens `route` on that title, for someone who is partway through the series and has a watchlist. */
const asViewer =
  (route, title = SERIES) =>
  async ({ potli, open }) => {
    const shopper = await potli.shopper();
    for (const name of [FILM, PREMIUM, SERIES]) {
      await shopper.post('/watchlist', {
        videoId: (await titleNamed(shopper, name)).id,
      });
    }
    await watchTo(
      shopper,
      (await titleNamed(shopper, SERIES)).episodes[0],
      750,
    );
    const { id } = await titleNamed(shopper, title);
    return open({ shopper, route, params: { id } });
  };

export default {
  home: asViewer('Video'),
  title: asViewer('Title'),
  premiumTitle: asViewer('Title', PREMIUM),
  player: asViewer('Player'),

  async playerOffline(stage) {
    const app = await asViewer('Player')(stage);
    await app.settle();
    await app.page.route('**/streams/**', route => route.abort());
    await app.setOffline(true);
    await app.page.getByRole('slider').click({ position: { x: 40, y: 24 } });
    await app.page.getByRole('alert').waitFor();
  },

  films: ({ open }) =>
    open({ route: 'VideosOfKind', params: { kind: 'film' } }),
  watchlist: asViewer('Watchlist'),

  async watchlistOffline({ open }) {
    const app = await open({ route: 'Watchlist' });
    await app.settle();
    await app.setOffline(true);
  },

  join: ({ open }) => open({ route: 'Membership' }),

  member: async ({ potli, open }) =>
    open({
      shopper: await potli.shopper({ member: true }),
      route: 'Membership',
    }),

  async cancelled({ potli, open }) {
    const shopper = await potli.shopper({ member: true });
    await endInStore(shopper, 'cancel');
    await shopper.post('/membership/refresh');
    await open({ shopper, route: 'Membership' });
  },

  async membershipReceipt({ potli, open }) {
    const shopper = await potli.shopper({ member: true });
    const [{ id }] = (await shopper.get('/payments')).items;
    await open({ shopper, route: 'Payment', params: { id } });
  },
};
