import { mdiLightningBoltOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { Link } from 'wouter';
import { api } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { PagedTable, RowLink, TwoLines } from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import { DEAL_STATES, formatCount } from '../../utils/words.js';

export const DEAL_COLUMNS = [
  {
    title: 'State',
    cell: ({ state }) => <Pill words={DEAL_STATES} value={state} />,
  },
  {
    title: 'Price',
    cell: ({ priceP, setPriceP }) => (
      <TwoLines
        below={
          priceP > setPriceP &&
          `Raised from ${formatRupees(setPriceP)} by the grocery cap`
        }
      >
        <b>{formatRupees(priceP)}</b>
      </TwoLines>
    ),
  },
  {
    title: 'Runs',
    cell: ({ startsAt, endsAt }) => (
      <TwoLines below={`to ${formatTime(endsAt)}`}>
        {formatTime(startsAt)}
      </TwoLines>
    ),
  },
  {
    title: 'Claimed',
    cell: ({ claimed, quantity, limitPerShopper }) => (
      <TwoLines below={`Up to ${formatCount(limitPerShopper)} each`}>
        {formatCount(claimed)} of {formatCount(quantity)}
      </TwoLines>
    ),
  },
  {
    title: 'Action',
    end: true,
    cell: ({ id, priceP }) => (
      <Action
        label="End"
        kind="danger"
        title={`End the deal at ${formatRupees(priceP)}?`}
        confirm="End deal"
        send={() => api.post(`/deals/${id}/end`)}
        done="Deal ended"
      >
        <p>
          The usual price is back at once. Orders already made keep the deal’s
          price.
        </p>
      </Action>
    ),
  },
];

const COLUMNS = [
  {
    title: 'Product',
    cell: ({ productId, title, sku }) => (
      <TwoLines below={sku}>
        <RowLink href={`/products/${productId}`}>{title}</RowLink>
      </TwoLines>
    ),
  },
  ...DEAL_COLUMNS,
];

const EMPTY = {
  icon: mdiLightningBoltOutline,
  title: 'No deals',
  text: 'Choose a product, and set up a deal on its page.',
};

export function Deals() {
  const list = useList('/deals');
  return (
    <Page
      title="Deals"
      actions={
        <Link className="button" href="/products">
          Choose a product
        </Link>
      }
    >
      <PagedTable label="Deals" list={list} columns={COLUMNS} empty={EMPTY} />
    </Page>
  );
}
