import { mdiAccountOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { Link, useLocation } from 'wouter';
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

const emailOf = ({ email, isEmailConfirmed }) =>
  email && (isEmailConfirmed ? email : `${email} (not confirmed)`);

function Links({ shopper: { id, phone } }) {
  const [path] = useLocation();
  const q = phone ?? id;
  return (
    <div className="row links">
      {path !== `/shoppers/${id}` && (
        <Link href={`/shoppers/${id}`}>Their account</Link>
      )}
      <Link href={withQuery('/orders', { q })}>Their orders</Link>
      <Link href={withQuery('/payments', { q })}>Their payments</Link>
      <Link href={withQuery('/tickets', { userId: id })}>Their tickets</Link>
    </div>
  );
}

export const ShopperCard = ({ shopper, facts }) => (
  <Card
    icon={mdiAccountOutline}
    title="Shopper"
    note={shopper.isMember && 'Member'}
  >
    <Facts
      facts={{
        Name: nameOf(shopper),
        Mobile: shopper.phone,
        'E-mail': emailOf(shopper),
        Wallet: formatRupees(shopper.walletBalancePaise),
        ...facts,
      }}
    />
    <Links shopper={shopper} />
  </Card>
);
