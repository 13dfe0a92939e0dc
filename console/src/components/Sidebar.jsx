import {
  mdiAccountOutline,
  mdiAlertOutline,
  mdiBankTransferIn,
  mdiCalendarCheckOutline,
  mdiBullhornOutline,
  mdiCommentTextOutline,
  mdiCurrencyInr,
  mdiFingerprint,
  mdiForumOutline,
  mdiHistory,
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

function Item({ href, icon, count, children }) {
  const [path] = useLocation();
  return (
    <Link href={href} aria-current={path.startsWith(href) && 'page'}>
      <Icon path={icon} /> {children} <Count value={count} />
    </Link>
  );
}

export function Sidebar({ staff }) {
  const { data: counts = {} } = useRecord('/counts');
  const isPacker = staff.role === 'packer';
  const signOut = useMutation({
    mutationFn: () =>
      api
        .post('/sign-out')
        .finally(() => useSession.setState({ token: null, staff: null })),
  });
  return (
    <header className="sidebar">
      <div>
        <Brand />
        <nav aria-label="Main">
          {staff.role === 'admin' && (
            <Item href="/overview" icon={mdiViewDashboardOutline}>
              Overview
            </Item>
          )}
          {!isPacker && (
            <Item href="/tickets" icon={mdiForumOutline} count={counts.tickets}>
              Tickets
            </Item>
          )}
          <Item
            href="/orders"
            icon={mdiPackageVariantClosed}
            count={counts.placed}
          >
            Orders
          </Item>
          {!isPacker && (
            <>
              <Item href="/payments" icon={mdiCurrencyInr}>
                Payments
              </Item>
              <Item
                href="/problems"
                icon={mdiAlertOutline}
                count={counts.problems}
              >
                Problems
              </Item>
              <Item href="/shoppers" icon={mdiAccountOutline}>
                Shoppers
              </Item>
              <Item href="/reviews" icon={mdiCommentTextOutline}>
                Reviews
              </Item>
            </>
          )}
          {staff.role === 'admin' && (
            <>
              <Item href="/products" icon={mdiTagOutline}>
                Catalogue
              </Item>
              <Item href="/categories" icon={mdiShapeOutline}>
                Categories
              </Item>
              <Item href="/searches" icon={mdiMagnify}>
                Searches
              </Item>
              <Item href="/banners" icon={mdiBullhornOutline}>
                Banners
              </Item>
              <Item href="/deals" icon={mdiLightningBoltOutline}>
                Deals
              </Item>
              <Item href="/coupons" icon={mdiTicketPercentOutline}>
                Coupons
              </Item>
              <Item href="/zones" icon={mdiTruckOutline}>
                Delivery zones
              </Item>
              <Item href="/settlements" icon={mdiBankTransferIn}>
                Settlements
              </Item>
              <Item href="/month-end" icon={mdiCalendarCheckOutline}>
                Month’s end
              </Item>
              <Item href="/log" icon={mdiHistory}>
                Action log
              </Item>
            </>
          )}
        </nav>
        <div className="account">
          <TwoLines below={ROLES[staff.role]}>{staff.name}</TwoLines>
          <nav aria-label="Your account">
            <Item href="/passkeys" icon={mdiFingerprint}>
              Passkeys
            </Item>
          </nav>
          <Button
            kind="quiet"
            icon={mdiLogout}
            busy={signOut.isPending}
            onClick={() => signOut.mutate()}
          >
            Sign out
          </Button>
        </div>
      </div>
    </header>
  );
}
