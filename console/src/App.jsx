import { mdiCompassOffOutline } from '@mdi/js';
import { Redirect, Route, Switch } from 'wouter';
import { useRecord } from './api/queries.js';
import { useSession } from './api/session.js';
import { ActionDialog } from './components/Action.jsx';
import { CrashBoundary } from './components/CrashBoundary.jsx';
import { Page } from './components/Page.jsx';
import { Sidebar } from './components/Sidebar.jsx';
import { Empty } from './components/States.jsx';
import { Toast } from './components/Toast.jsx';
import { Banners } from './pages/Banners/Banners.jsx';
import { Deals } from './pages/Catalogue/Deals.jsx';
import { NewProduct } from './pages/Catalogue/NewProduct.jsx';
import { Product } from './pages/Catalogue/Product.jsx';
import { Products } from './pages/Catalogue/Products.jsx';
import { Categories } from './pages/Categories/Categories.jsx';
import { Coupon } from './pages/Coupons/Coupon.jsx';
import { Coupons } from './pages/Coupons/Coupons.jsx';
import { Import } from './pages/Imports/Import.jsx';
import { ImportReport } from './pages/Imports/ImportReport.jsx';
import { Log } from './pages/Log/Log.jsx';
import { MonthEnd } from './pages/MonthEnd/MonthEnd.jsx';
import { Order } from './pages/Orders/Order.jsx';
import { Orders } from './pages/Orders/Orders.jsx';
import { Overview } from './pages/Overview/Overview.jsx';
import { Payment } from './pages/Payments/Payment.jsx';
import { Payments } from './pages/Payments/Payments.jsx';
import { Problems } from './pages/Payments/Problems.jsx';
import { Settlements } from './pages/Payments/Settlements.jsx';
import { Reviews } from './pages/Reviews/Reviews.jsx';
import { Searches } from './pages/Searches/Searches.jsx';
import { ShopperAccount } from './pages/Shoppers/ShopperAccount.jsx';
import { Shoppers } from './pages/Shoppers/Shoppers.jsx';
import { Passkeys } from './pages/SignIn/Passkeys.jsx';
import { SignIn } from './pages/SignIn/SignIn.jsx';
import { Ticket } from './pages/Tickets/Ticket.jsx';
import { Tickets } from './pages/Tickets/Tickets.jsx';
import { Zones } from './pages/Zones/Zones.jsx';

const FOR_PACKERS = {
  '/orders': Orders,
  '/orders/:id': Order,
  '/passkeys': Passkeys,
};

const FOR_AGENTS = {
  ...FOR_PACKERS,
  '/tickets': Tickets,
  '/tickets/:id': Ticket,
  '/payments': Payments,
  '/payments/:id': Payment,
  '/problems': Problems,
  '/shoppers': Shoppers,
  '/shoppers/:id': ShopperAccount,
  '/reviews': Reviews,
};

const PAGES = {
  packer: FOR_PACKERS,
  agent: FOR_AGENTS,
  admin: {
    ...FOR_AGENTS,
    '/overview': Overview,
    '/products': Products,
    '/products/import': Import,
    '/products/imports/:id': ImportReport,
    '/products/new': NewProduct,
    '/products/:id': Product,
    '/categories': Categories,
    '/searches': Searches,
    '/banners': Banners,
    '/deals': Deals,
    '/coupons': Coupons,
    '/coupons/:id': Coupon,
    '/zones': Zones,
    '/settlements': Settlements,
    '/month-end': MonthEnd,
    '/log': Log,
  },
};

const HOMES = { packer: '/orders', agent: '/tickets', admin: '/overview' };

function Workspace({ signedInAs }) {
  const staff = useRecord('/me').data ?? signedInAs;
  return (
    <div className="frame">
      <Sidebar staff={staff} paths={Object.keys(PAGES[staff.role])} />
      <main>
        <CrashBoundary>
          <Switch>
            <Route path="/">
              <Redirect to={HOMES[staff.role]} replace />
            </Route>
            {Object.entries(PAGES[staff.role]).map(([path, Content]) => (
              <Route key={path} path={path}>
                {({ id }) => <Content key={id} id={encodeURIComponent(id)} />}
              </Route>
            ))}
            <Route>
              <Page title="Not found">
                <Empty
                  icon={mdiCompassOffOutline}
                  title="Nothing here"
                  text="This page does not exist, or it is for administrators. Choose one from the menu."
                />
              </Page>
            </Route>
          </Switch>
        </CrashBoundary>
        <ActionDialog />
        <Toast />
      </main>
    </div>
  );
}

export function App() {
  const { token, staff } = useSession();
  return (
    <>
      {!token && <SignIn returning={staff} />}
      {staff && (
        <div key={staff.id} hidden={!token}>
          <Workspace signedInAs={staff} />
        </div>
      )}
    </>
  );
}
