import { useFeatures } from '../../api/features';

const SECTIONS = [
  {
    name: 'shopping',
    icon: 'shopping-outline',
    links: [
      { route: 'Orders', icon: 'package-variant-closed' },
      { route: 'Addresses', icon: 'map-marker-outline' },
      { route: 'Trips', icon: 'airplane', feature: 'flights' },
      { route: 'Membership', icon: 'crown-outline', feature: 'membership' },
    ],
  },
  {
    name: 'payments',
    icon: 'wallet-outline',
    links: [
      { route: 'BankAccounts', icon: 'bank-outline' },
      { route: 'SavedCards', icon: 'credit-card-outline' },
    ],
  },
  {
    name: 'help',
    icon: 'cog-outline',
    hasLanguage: true,
    links: [
      { route: 'Notices', icon: 'bell-outline' },
      { route: 'Support', icon: 'headset' },
    ],
  },
  {
    name: 'security',
    icon: 'shield-lock-outline',
    links: [
      { route: 'Passkeys', icon: 'fingerprint' },
      { route: 'DeleteAccount', icon: 'account-remove-outline' },
    ],
  },
];

/** The Account tab's links, less those whose feature the server has switched off. */
export function useSections() {
  const features = useFeatures();
  const isOn = ({ feature }) => !feature || features.includes(feature);
  return SECTIONS.map(section => ({
    ...section,
    links: section.links.filter(isOn),
  }));
}
