import { addDays, istDay, startOfIstDay } from '../../../rules/time.js';
import { saveBanner } from '../../../server/domains/discovery/index.js';
import { newId } from '../../../server/platform/ids.js';

const BANNERS = [
  {
    front: 'home',
    q: 'saree',
    title: 'Dress up for the season',
    subtitle: 'Silk and handloom sarees',
    hindiTitle: 'त्योहारों के लिए सजें',
    hindiSubtitle: 'सिल्क और हथकरघा साड़ियाँ',
    days: 8,
  },
  {
    front: 'home',
    q: 'running shoes',
    title: 'Start the day running',
    subtitle: 'Shoes for road and trail',
    hindiTitle: 'दौड़ से दिन शुरू करें',
    hindiSubtitle: 'हर रास्ते के लिए जूते',
  },
  {
    front: 'grocery',
    q: 'basmati rice',
    title: 'Rice fit for a biryani',
    subtitle: 'Long-grain basmati',
    hindiTitle: 'बिरयानी वाला चावल',
    hindiSubtitle: 'लंबे दाने वाला बासमती',
  },
];

export async function addDemoBanners(ctx, products) {
  const startsAt = ctx.clock.now();
  for (const { days, ...banner } of BANNERS) {
    const { images } = products.find(({ title }) =>
      title.toLowerCase().includes(banner.q),
    );
    await saveBanner(ctx, {
      ...banner,
      id: newId(),
      picture: images[0],
      startsAt,
      endsAt: days && startOfIstDay(addDays(istDay(startsAt), days)),
    });
  }
}
