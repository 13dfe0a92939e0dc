// The routes' names, by feature. Use `import * as Routes`, so that the linter catches a misspelling.
// Some values are also keys in i18n/. A route that only its own feature opens may be named there.

export const Tabs = 'Tabs';

export const Account = 'Account';
export const Profile = 'Profile';
export const Phones = 'Phones';
export const DeleteAccount = 'DeleteAccount';

export const Addresses = 'Addresses';
export const AddressForm = 'AddressForm';

export const BankAccounts = 'BankAccounts';
export const SavedCards = 'SavedCards';
export const SetUpiPin = 'SetUpiPin';
export const VerifyPhone = 'VerifyPhone';

export const Bills = 'Bills';
export const Billers = 'Billers';
export const PayBill = 'PayBill';
export const BillStatus = 'BillStatus';

export const CancelItems = 'CancelItems';
export const Cart = 'Cart';

export const Checkout = 'Checkout';
export const PayOrder = 'PayOrder';
export const OrderPlaced = 'OrderPlaced';

export const Complaint = 'Complaint';

export const FlightSearch = 'FlightSearch';
export const Airports = 'Airports';
export const FlightResults = 'FlightResults';
export const Booking = 'Booking';
export const Trips = 'Trips';
export const Trip = 'Trip';

export const Grocery = 'Grocery';

export const About = 'About';
export const LegalText = 'LegalText';
export const YourData = 'YourData';

export const Membership = 'Membership';

export const Notices = 'Notices';

export const Orders = 'Orders';
export const Order = 'Order';
export const Return = 'Return';

export const Passkeys = 'Passkeys';

export const Pay = 'Pay';
export const AddMoney = 'AddMoney';
export const WalletStatement = 'WalletStatement';
export const MyQr = 'MyQr';

export const Payment = 'Payment';
export const Received = 'Received';
export const RedirectRefund = 'RedirectRefund';

export const Product = 'Product';
export const Pictures = 'Pictures';
export const Rate = 'Rate';

export const Recharge = 'Recharge';
export const RechargeContacts = 'RechargeContacts';
export const RechargePlans = 'RechargePlans';
export const PayRecharge = 'PayRecharge';
export const RechargeStatus = 'RechargeStatus';

export const Scan = 'Scan';

export const Search = 'Search';

export const SendMoney = 'SendMoney';
export const ToUpiId = 'ToUpiId';
export const ToAccount = 'ToAccount';
export const ToSelf = 'ToSelf';
export const Person = 'Person';
export const Amount = 'Amount';

export const Shop = 'Shop';
export const Categories = 'Categories';
export const Category = 'Category';
export const Deals = 'Deals';
export const Picks = 'Picks';
export const Wishlist = 'Wishlist';

export const SignIn = 'SignIn';
export const SignInCode = 'SignInCode';
export const SignInName = 'SignInName';
export const SignInPasskey = 'SignInPasskey';
export const Recovery = 'Recovery';
export const RecoveryByMail = 'RecoveryByMail';
export const RecoveryByPin = 'RecoveryByPin';
export const RecoveryBySupport = 'RecoveryBySupport';

export const Support = 'Support';
export const NewTicket = 'NewTicket';
export const Ticket = 'Ticket';

export const Transactions = 'Transactions';

export const TryOn = 'TryOn';

export const Video = 'Video';
export const VideosOfKind = 'VideosOfKind';
export const Title = 'Title';
export const Watchlist = 'Watchlist';
export const Player = 'Player';
