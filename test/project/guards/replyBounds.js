export const USUAL_KB = 150;

/**
 * These hold long lists whole, and every text in them is as long as it may be, which makes one
 * product 38 KB. A write has the bound of the read whose shape it shares, as PUT /cart has GET /cart's.
 */
export const LARGER_KB = {
  'GET /cart': 4400,
  'GET /cart/coupons': 3400,
  'GET /categories': 6700,
  'GET /checkout': 4400,
  'GET /deals': 4400,
  'GET /grocery': 1600,
  'GET /grocery/rows/{kind}': 1800,
  'GET /home': 2800,
  'GET /home/rows/{kind}': 1800,
  'GET /invoices/{id}/pdf': 300,
  'GET /orders': 3700,
  'GET /orders/{id}': 1900,
  'GET /orders/{id}/invoices': 1000,
  'GET /products': 2800,
  'GET /products/{id}': 3200,
  'GET /products/{id}/related': 900,
  'GET /staff/categories': 7500,
  'GET /staff/coupons': 1400,
  'GET /staff/members': 700,
  'GET /staff/orders': 3700,
  'GET /staff/orders/queue': 3700,
  'GET /staff/orders/{id}': 1900,
  'GET /staff/orders/{id}/invoices': 1000,
  'GET /staff/products': 900,
  'GET /staff/products/{id}': 3200,
  'GET /staff/synonyms': 650,
  'GET /staff/tickets/{id}': 1300,
  'GET /staff/zones': 1200,
  'GET /tickets/{id}': 1300,
  'GET /wishlist': 8500,
  'POST /attempts/close': 1900,
  'POST /orders': 1900,
  'POST /orders/{id}/again': 4400,
  'POST /orders/{id}/pay-on-delivery': 1900,
};

/** How many items each list that has no pages may give. */
export const MOST_ITEMS = {
  'GET /addresses': 20,
  'GET /auth/passkeys': 10,
  'GET /cart/coupons': 50,
  'GET /deals': 100,
  'GET /grocery/rows/{kind}': 40,
  'GET /home/rows/{kind}': 40,
  'GET /me/sessions': 100,
  'GET /payees': 20,
  'GET /saved-billers': 50,
  'GET /staff/banners': 100,
  'GET /staff/members': 1000,
  'GET /staff/passkeys': 10,
  'GET /staff/shoppers': 20,
  'GET /staff/synonyms': 1000,
  'GET /staff/zones': 100,
  'GET /wishlist': 200,
};

export const NOT_FILLED = [
  // A partner decides how long these are.
  'GET /bank-links',
  'GET /banks',
  'GET /banks/{bankId}/accounts',
  'GET /billers',
  'GET /flights',
  'GET /recharge/plans',
  // These gain an item for each month, complaint or credit note, and have no stated limit.
  'GET /orders/{id}/invoices',
  'GET /payments/{id}/complaints',
  'GET /staff/orders/{id}/invoices',
  'GET /transactions/months',
  // At their limits these are still small: 1,000 ids, 20 names and 8 phrases.
  'GET /staff/orders/queue/ids',
  'GET /staff/unrated-products',
  'GET /suggestions',
  // It has 9,000, since the rest of the shop's 10,000 are subcategories.
  'GET /staff/categories',
];

export const NOT_MEASURED = [
  // Files, which are as large as what was asked for.
  'GET /me/data-copy',
  'GET /staff/catalogue/export',
  'GET /staff/month-end/file',
  'POST /staff/orders/export',
  'POST /staff/orders/print',
  // A fixed page, or nothing.
  'DELETE /cards/{id}',
  'GET /confirm-email',
  'POST /auth/sign-out',
  'POST /bank/return',
  'POST /confirm-email',
  'POST /delete-account',
  'POST /webhooks/{provider}',
];
