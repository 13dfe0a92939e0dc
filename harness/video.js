export const SERIES = 'The Konkan Night Mail';
export const PREMIUM = 'Heirs of Sonagarh';
export const FILM = 'A Wind for Meher';

/** The Video with that title, as this shopper sees it. */
export async function titleNamed(shopper, title) {
  const { items } = await shopper.get('/videos');
  return items.find(video => video.title === title);
}

export const watchTo = (shopper, episode, positionS, watchedAtMs) =>
  shopper.put('/progress', { episodeId: episode.id, positionS, watchedAtMs });

/** Buys the plan in the stand-in store, without telling Potli. Gives `{receipt}`. */
export const buyPlan = shopper =>
  shopper.post('/stand-ins/store/receipts', { account: shopper.phone });

/** `ending` is `cancel` or `refund`, as on the store's page. */
export async function endInStore(shopper, ending) {
  const { subscription } = await shopper.get('/membership');
  await fetch(`${subscription.manageUrl}/${ending}`, { method: 'POST' });
}
