import * as Account from '../screens/Account';
import * as Addresses from '../screens/Addresses';
import * as BankAccounts from '../screens/BankAccounts';
import * as Bills from '../screens/Bills';
import * as Cart from '../screens/Cart';
import * as Checkout from '../screens/Checkout';
import * as Complaints from '../screens/Complaints';
import * as Flights from '../screens/Flights';
import * as Grocery from '../screens/Grocery';
import * as Legal from '../screens/Legal';
import * as Membership from '../screens/Membership';
import * as Notices from '../screens/Notices';
import * as Orders from '../screens/Orders';
import * as Passkeys from '../screens/Passkeys';
import * as Pay from '../screens/Pay';
import * as Payment from '../screens/Payment';
import * as Product from '../screens/Product';
import * as Recharge from '../screens/Recharge';
import * as Scan from '../screens/Scan';
import * as Search from '../screens/Search';
import * as SendMoney from '../screens/SendMoney';
import * as Shop from '../screens/Shop';
import * as Support from '../screens/Support';
import * as Transactions from '../screens/Transactions';
import * as TryOn from '../screens/TryOn';
import * as Video from '../screens/Video';

/** Each exports `screens`, and perhaps a `Host`. */
export const features = [
  Account,
  Addresses,
  BankAccounts,
  Bills,
  Cart,
  Checkout,
  Complaints,
  Flights,
  Grocery,
  Legal,
  Membership,
  Notices,
  Orders,
  Passkeys,
  Pay,
  Payment,
  Product,
  Recharge,
  Scan,
  Search,
  SendMoney,
  Shop,
  Support,
  Transactions,
  TryOn,
  Video,
];
