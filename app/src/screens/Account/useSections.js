import { useFeatures } from '../../api/features';
import { useIsPayable } from '../../api/payments';
import * as Routes from '../../constants/routes.js';

const SECTIONS = [
  {
    name: 'shopping',
    icon: 'shopping-outline',
    links: [
      { route: Routes.Orders, icon: 'package-variant-closed' },
      { route: Routes.Addresses, icon: 'map-marker-outline' },
      { route: Routes.Trips, icon: 'airplane', feature: 'flights' },
      {
        route: Routes.Membership,
        icon: 'crown-outline',
        feature: 'membership',
      },
    ],
  },
  {
    name: 'payments',
    icon: 'wallet-outline',
    links: [
      {
        route: Routes.BankAccounts,
        icon: 'bank-outline',
        feature: 'bankLinks',
      },
      {
        route: Routes.SavedCards,
        icon: 'credit-card-outline',
        feature: 'cards',
      },
    ],
  },
  {
    name: 'help',
    icon: 'cog-outline',
    hasLanguage: true,
    links: [
      { route: Routes.Notices, icon: 'bell-outline' },
      { route: Routes.Support, icon: 'headset' },
      { route: Routes.About, icon: 'storefront-outline' },
    ],
  },
  {
    name: 'security',
    icon: 'shield-lock-outline',
    links: [
      { route: Routes.Passkeys, icon: 'fingerprint' },
      { route: Routes.Phones, icon: 'cellphone-lock' },
      { route: Routes.YourData, icon: 'database-outline' },
      { route: Routes.DeleteAccount, icon: 'account-remove-outline' },
    ],
  },
];

/** The Account tab's links, less those whose feature the server has switched off. */
export function useSections() {
  const takesCards = useIsPayable('order', 'card');
  const features = [...useFeatures(), takesCards && 'cards'];
  const isOn = ({ feature }) => !feature || features.includes(feature);
  return SECTIONS.map(section => ({
    ...section,
    links: section.links.filter(isOn),
  })).filter(({ links }) => links.length > 0);
}
