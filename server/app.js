import accountDeletion from './composition/accountDeletion/module.js';
import attemptOutcomes from './composition/attemptOutcomes/module.js';
import legal from './composition/legal/module.js';
import payHub from './composition/payHub/module.js';
import pinRecovery from './composition/pinRecovery/module.js';
import reports from './composition/reports/module.js';
import staff from './composition/staff/module.js';
import storefront from './composition/storefront/module.js';
import catalogue from './domains/catalogue/module.js';
import cart from './domains/commerce/cart/module.js';
import coupons from './domains/commerce/coupons/module.js';
import delivery from './domains/commerce/delivery/module.js';
import fulfilment from './domains/commerce/fulfilment/module.js';
import invoices from './domains/commerce/invoices/module.js';
import orders from './domains/commerce/orders/module.js';
import ratings from './domains/commerce/ratings/module.js';
import seller from './domains/commerce/seller/module.js';
import banners from './domains/discovery/banners/module.js';
import recommendations from './domains/discovery/recommendations/module.js';
import search from './domains/discovery/search/module.js';
import wishlist from './domains/discovery/wishlist/module.js';
import accounts from './domains/identity/accounts/module.js';
import addresses from './domains/identity/addresses/module.js';
import passkeys from './domains/identity/passkeys/module.js';
import membership from './domains/media/membership/module.js';
import video from './domains/media/video/module.js';
import hub from './domains/messaging/hub/module.js';
import mail from './domains/messaging/mail/module.js';
import notices from './domains/messaging/notices/module.js';
import attempts from './domains/money/attempts/module.js';
import bankLinks from './domains/money/bankLinks/module.js';
import complaints from './domains/money/complaints/module.js';
import history from './domains/money/history/module.js';
import ledger from './domains/money/ledger/module.js';
import payments from './domains/money/payments/module.js';
import settlements from './domains/money/settlements/module.js';
import transfers from './domains/money/transfers/module.js';
import wallet from './domains/money/wallet/module.js';
import writeOffs from './domains/money/writeOffs/module.js';
import bills from './domains/services/bills/module.js';
import flights from './domains/services/flights/module.js';
import partnerOrders from './domains/services/partnerOrders/module.js';
import recharge from './domains/services/recharge/module.js';
import support from './domains/support/module.js';
import platform from './platform/module.js';

/** The whole server. A domain owns its tables, and may use only the domains above it. */
export const DOMAINS = {
  platform: { platform },
  identity: { accounts, passkeys, addresses },
  messaging: { notices, mail, hub },
  money: {
    ledger,
    bankLinks,
    payments,
    writeOffs,
    settlements,
    attempts,
    wallet,
    transfers,
    complaints,
    history,
  },
  catalogue: { catalogue },
  commerce: {
    seller,
    coupons,
    delivery,
    cart,
    orders,
    invoices,
    fulfilment,
    ratings,
  },
  discovery: { search, recommendations, wishlist, banners },
  services: { partnerOrders, recharge, bills, flights },
  media: { video, membership },
  support: { support },
  composition: {
    storefront,
    payHub,
    attemptOutcomes,
    staff,
    reports,
    accountDeletion,
    pinRecovery,
    legal,
  },
};

/** The lane of a module's requests, unless a route's `config.lane` names another. The rest are `general`. */
export const MODULE_LANES = {
  paying: {
    platform,
    payments,
    attemptOutcomes,
    transfers,
    wallet,
    cart,
    orders,
  },
  browsing: { catalogue, search, storefront },
};

/** The names that `GET /health` lists while their module is on. Apps rely on them, so they stay. */
export const PUBLIC_FEATURES = {
  accountDeletion,
  accounts,
  addresses,
  bankLinks,
  bills,
  cart,
  catalogue,
  delivery,
  flights,
  fulfilment,
  ledger,
  liveStatus: hub,
  mail,
  membership,
  notices,
  orders,
  passkeys,
  payHub,
  payments,
  platform,
  purchases: partnerOrders,
  ratings,
  recharge,
  recommendations,
  search,
  staff,
  storefront,
  support,
  transactions: history,
  transfers,
  video,
  wallet,
};
