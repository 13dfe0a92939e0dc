import { mdiPlus } from '@mdi/js';
import { DEFAULT_ZONE } from '@potli/rules/delivery.js';
import { api } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { Table, TwoLines } from '../../components/Table.jsx';
import { formatDay } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';
import { hourInWords, SPEEDS, WEEKDAYS } from './fields.js';
import { ZoneForm } from './ZoneForm.jsx';

const SHOWN_ITEMS = 4;

const firstFew = items =>
  joinFacts(
    ...items.slice(0, SHOWN_ITEMS),
    items.length > SHOWN_ITEMS && `${items.length - SHOWN_ITEMS} more`,
  );

const inDays = days => (days === 1 ? 'Next day' : `${days} days`);

const ifServed = cell => zone => zone.isServed && cell(zone);

const ZoneActions = ({ zone }) => (
  <div className="row end">
    {zone.pincodes.length > 0 && (
      <Action
        label="Remove"
        name={`Remove ${zone.name}`}
        kind="danger"
        title={`Remove ${zone.name}?`}
        confirm="Remove zone"
        send={() => api.post(`/zones/${zone.id}/remove`)}
        done="Zone removed"
      >
        <p>
          Its pincodes go to the next zone that matches. Orders already made
          keep their dates.
        </p>
      </Action>
    )}
    <ZoneForm
      zone={zone}
      label="Edit"
      name={`Edit ${zone.name}`}
      title={`Edit ${zone.name}`}
    />
  </div>
);

const COLUMNS = [
  {
    title: 'Zone',
    cell: ({ name, pincodes }) => (
      <TwoLines below={firstFew(pincodes) || 'All other pincodes'}>
        <b>{name}</b>
      </TwoLines>
    ),
  },
  {
    title: 'Delivery',
    cell: ({ isServed, standardDays, speeds }) =>
      isServed ? (
        <TwoLines below={firstFew(speeds.map(speed => SPEEDS[speed]))}>
          {inDays(standardDays)}
        </TwoLines>
      ) : (
        'Not served'
      ),
  },
  {
    title: 'Groceries',
    cell: ifServed(({ groceryDays }) =>
      groceryDays ? inDays(groceryDays) : 'No',
    ),
  },
  { title: 'Cash', cell: ifServed(zone => (zone.takesCash ? 'Yes' : 'No')) },
  { title: 'Cut-off', cell: ifServed(zone => hourInWords(zone.cutOffHour)) },
  {
    title: 'Closed',
    cell: ifServed(
      ({ closedWeekdays, holidays }) =>
        firstFew([
          ...closedWeekdays.map(day => WEEKDAYS[day]),
          ...holidays.map(formatDay),
        ]) || 'Never',
    ),
  },
  { title: 'Actions', end: true, cell: zone => <ZoneActions zone={zone} /> },
];

export function Zones() {
  const query = useRecord('/zones');
  return (
    <Page
      title="Delivery zones"
      actions={
        <ZoneForm
          zone={{ ...DEFAULT_ZONE, name: '' }}
          label="New zone"
          title="New zone"
          kind="primary"
          icon={mdiPlus}
        />
      }
    >
      <p>
        A pincode belongs to the zone that names most of its digits. Only
        working days count, and an order made after the cut-off counts as the
        next day’s.
      </p>
      <Loaded query={query}>
        {({ items }) => <Table label="Zones" columns={COLUMNS} rows={items} />}
      </Loaded>
    </Page>
  );
}
