import { lowestGroceryPriceP } from '../../../../../rules/pricing.js';
import { stepsReached } from './steps.js';

/** A product's points for any query. See ranking.js for those that the query adds. */
const STATIC_RANK = {
  inStock: 1000,
  eachStar: 100,
  eachDoublingOfRatings: 50,
  eachDoublingOfSales: 12,
};

// A rating is drawn towards three stars until many have given it.
function trustedStars({ rating, ratingCount }) {
  const raters = ratingCount + Math.sign(rating);
  return (rating * raters + 3 * 5) / (raters + 5);
}

/** Sets what can change about a product while its text stays the same. */
export function setOffer(index, doc, offer) {
  // The catalogue reports sales only when they double, and every process must rank alike.
  const salesDoublings = 32 - Math.clz32(offer.sold);
  index.priceP[doc] = offer.priceP;
  index.mrpP[doc] = offer.mrpP;
  index.isInStock[doc] = Number(offer.isInStock);
  index.primeEligible[doc] = Number(offer.primeEligible);
  index.hasPicture[doc] = Number(offer.hasPicture);
  index.rating[doc] = offer.rating;
  index.ratingCount[doc] = offer.ratingCount;
  index.salesDoublings[doc] = salesDoublings;
  index.createdAt[doc] = offer.createdAt;
  index.staticRank[doc] =
    STATIC_RANK.inStock * offer.isInStock +
    STATIC_RANK.eachStar * trustedStars(offer) +
    STATIC_RANK.eachDoublingOfRatings * Math.log2(offer.ratingCount + 1) +
    STATIC_RANK.eachDoublingOfSales * salesDoublings;
  index.steps[doc] = stepsReached(index, doc, offer.priceP);
  index.hasDeal[doc] = Number(offer.deals !== null);
  if (offer.deals) {
    index.deals.set(doc, offer.deals);
  }
  index.revision++;
}

/** What one shopper pays at one moment, by the same rules as the catalogue's `joinDeal`. */
export class Prices {
  /** Whether a price that was asked for is another for members. */
  dependOnMembership = false;

  constructor(index, now, { isMember = false, spentDeals = [] } = {}) {
    Object.assign(this, { index, nowS: now / 1000, isMember, spentDeals });
  }

  of(doc) {
    return this.index.hasDeal[doc]
      ? this.#withDeal(doc)
      : this.index.priceP[doc];
  }

  #withDeal(doc) {
    const { index, nowS } = this;
    const deal = index.deals.get(doc).find(({ endsAt }) => endsAt > nowS);
    if (!deal || deal.membersFrom > nowS || this.spentDeals.includes(deal.id)) {
      return index.priceP[doc];
    }
    this.dependOnMembership ||= deal.startsAt > nowS;
    const lowestP = index.isGrocery[doc]
      ? lowestGroceryPriceP(index.mrpP[doc])
      : 0;
    return deal.startsAt <= nowS || this.isMember
      ? Math.min(Math.max(deal.priceP, lowestP), index.priceP[doc])
      : index.priceP[doc];
  }
}
