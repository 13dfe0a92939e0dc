import {
  mdiAccountOutline,
  mdiAlertOutline,
  mdiBankTransferIn,
  mdiCalendarCheckOutline,
  mdiBullhornOutline,
  mdiCommentTextOutline,
  mdiCurrencyInr,
  mdiForumOutline,
  mdiHistory,
  mdiKeyOutline,
  mdiLightningBoltOutline,
  mdiLogout,
  mdiMagnify,
  mdiPackageVariantClosed,
  mdiShapeOutline,
  mdiTagOutline,
  mdiTicketPercentOutline,
  mdiTruckOutline,
  mdiViewDashboardOutline,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { Link, useLocation } from 'wouter';
import { api } from '../api/client.js';
import { useRecord } from '../api/queries.js';
import { useSession } from '../api/session.js';
import { ROLES } from '../utils/words.js';
import { Brand } from './Brand.jsx';
import { Button } from './Button.jsx';
import { Count } from './Filters.jsx';
import { Icon } from './Icon.jsx';
import { TwoLines } from './Table.jsx';

const MENU = [
  [
    { href: '/overview', label: 'Overview', icon: mdiViewDashboardOutline },
    {
      href: '/tickets',
      label: 'Tickets',
      icon: mdiForumOutline,
      counted: 'tickets',
    },
    {
      href: '/orders',
      label: 'Orders',
      icon: mdiPackageVariantClosed,
      counted: 'placed',
    },
    { href: '/payments', label: 'Payments', icon: mdiCurrencyInr },
    {
      href: '/problems',
      label: 'Problems',
      icon: mdiAlertOutline,
      counted: 'problems',
    },
    { href: '/shoppers', label: 'Shoppers', icon: mdiAccountOutline },
    { href: '/reviews', label: 'Reviews', icon: mdiCommentTextOutline },
  ],
  [
    { href: '/products', label: 'Catalogue', icon: mdiTagOutline },
    { href: '/categories', label: 'Categories', icon: mdiShapeOutline },
    { href: '/searches', label: 'Searches', icon: mdiMagnify },
    { href: '/banners', label: 'Banners', icon: mdiBullhornOutline },
    { href: '/deals', label: 'Deals', icon: mdiLightningBoltOutline },
    { href: '/coupons', label: 'Coupons', icon: mdiTicketPercentOutline },
    { href: '/zones', label: 'Delivery zones', icon: mdiTruckOutline },
  ],
  [
    { href: '/settlements', label: 'Settlements', icon: mdiBankTransferIn },
    { href: '/month-end', label: 'Month’s end', icon: mdiCalendarCheckOutline },
    { href: '/log', label: 'Action log', icon: mdiHistory },
  ],
];

function MenuLink({ href, ...link }) {
  const [path] = useLocation();
  return (
    <Link
      href={href}
      aria-current={path.startsWith(href) && 'page'}
      {...link}
    />
  );
}

function Menu({ paths }) {
  const { data: counts = {} } = useRecord('/counts');
  const groups = MENU.map(group =>
    group.filter(({ href }) => paths.includes(href)),
  ).filter(group => group.length > 0);
  return (
    <nav aria-label="Main">
      {groups.map(group => (
        <div key={group[0].href}>
          {group.map(({ href, label, icon, counted }) => (
            <MenuLink key={href} href={href}>
              <Icon path={icon} /> {label} <Count value={counts[counted]} />
            </MenuLink>
          ))}
        </div>
      ))}
    </nav>
  );
}

function Account({ staff }) {
  const signOut = useMutation({
    mutationFn: () =>
      api
        .post('/sign-out')
        .finally(() => useSession.setState({ token: null, staff: null })),
  });
  return (
    <div className="account">
      <TwoLines below={ROLES[staff.role]}>{staff.name}</TwoLines>
      <MenuLink href="/passkeys" aria-label="Passkeys" title="Passkeys">
        <Icon path={mdiKeyOutline} />
      </MenuLink>
      <Button
        kind="quiet"
        icon={mdiLogout}
        aria-label="Sign out"
        title="Sign out"
        busy={signOut.isPending}
        onClick={() => signOut.mutate()}
      />
    </div>
  );
}

/** `paths` are the pages that this person's role may open. */
export const Sidebar = ({ staff, paths }) => (
  <header className="sidebar">
    <div>
      <Brand />
      <Menu paths={paths} />
      <Account staff={staff} />
    </div>
  </header>
);
