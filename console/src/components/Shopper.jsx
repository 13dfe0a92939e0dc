import { mdiAccountOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { Link } from 'wouter';
import { withQuery } from '../api/client.js';
import { Card } from './Card.jsx';
import { Facts } from './Facts.jsx';
import { TwoLines } from './Table.jsx';

export const nameOf = shopper =>
  shopper.name || (shopper.phone ? 'No name given' : 'Deleted account');

export const shopperColumn = {
  title: 'Shopper',
  cell: ({ shopper }) => (
    <TwoLines below={shopper.phone}>{nameOf(shopper)}</TwoLines>
  ),
};

export const ShopperCard = ({ shopper }) => (
  <Card
    icon={mdiAccountOutline}
    title="Shopper"
    note={shopper.isMember && 'Member'}
  >
    <Facts
      facts={{
        Name: nameOf(shopper),
        Mobile: shopper.phone,
        'E-mail': shopper.email,
        Wallet: formatRupees(shopper.walletBalancePaise),
      }}
    />
    {shopper.phone && (
      <div className="row links">
        <Link href={withQuery('/orders', { q: shopper.phone })}>
          Their orders
        </Link>
        <Link href={withQuery('/payments', { q: shopper.phone })}>
          Their payments
        </Link>
      </div>
    )}
  </Card>
);
