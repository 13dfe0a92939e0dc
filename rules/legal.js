/** The texts that the operator supplies. */
export const LEGAL_TEXTS = ['terms', 'privacy', 'returns'];

/** What the law wants shown of the shop: each party, with its facts in order. */
export const SHOP_FACTS = {
  seller: ['name', 'address', 'gstin', 'fssaiLicence'],
  customerCare: ['phone', 'email'],
  grievanceOfficer: ['name', 'post', 'phone', 'email'],
  paymentProvider: ['name', 'contact'],
};

/** The address that calls or writes to a fact, or undefined. */
export const contactLink = (fact, value) =>
  ({
    phone: `tel:${value.replace(/[^\d+]/g, '')}`,
    email: `mailto:${value}`,
  })[fact];

/** `[party, [[fact, value]]]` for each party of which anything is known. */
export const knownFacts = shop =>
  Object.entries(SHOP_FACTS)
    .map(([party, facts]) => [
      party,
      facts.map(fact => [fact, shop[party][fact]]).filter(([, value]) => value),
    ])
    .filter(([, facts]) => facts.length > 0);
