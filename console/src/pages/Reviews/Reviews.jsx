import { mdiCheckAll, mdiCommentTextOutline } from '@mdi/js';
import { api } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Tabs, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { shopperColumn } from '../../components/Shopper.jsx';
import { PagedTable, TwoLines } from '../../components/Table.jsx';
import { joinFacts } from '../../utils/words.js';

const TABS = [
  { title: 'Reported', status: 'reported' },
  { title: 'Hidden', status: 'hidden' },
  { title: 'Kept', status: 'kept' },
];

const REASONS = {
  abusive: 'Abusive',
  spam: 'Spam',
  personal: 'Personal details',
  offTopic: 'Not about the item',
};

const Hide = ({ id }) => (
  <Action
    label="Hide"
    title="Hide this review?"
    confirm="Hide review"
    send={() => api.post(`/reviews/${id}/hide`)}
    done="Review hidden"
  >
    <p>
      Only its author will see it, marked as hidden. Its stars stay in the
      item’s average. Never hide a review for being unfavourable.
    </p>
  </Action>
);

const Keep = ({ id, label }) => (
  <Action
    label={label}
    title="Show this review to everyone?"
    confirm="Show review"
    send={() => api.post(`/reviews/${id}/keep`)}
    done="Review kept"
  >
    <p>It comes back to Reported if another shopper reports it.</p>
  </Action>
);

const columnsFor = status => [
  {
    title: 'Review',
    cell: ({ text, stars, title }) => (
      <TwoLines below={joinFacts(`${stars} of 5 stars`, title)}>
        <span className="typed">{text}</span>
      </TwoLines>
    ),
  },
  { ...shopperColumn, title: 'Author' },
  {
    title: 'Reported as',
    cell: ({ reports }) =>
      reports.map(({ reason, count }) => (
        <div key={reason}>
          {REASONS[reason]} ({count})
        </div>
      )),
  },
  {
    title: 'Decision',
    end: true,
    cell: ({ id }) => (
      <div className="row end">
        {status !== 'kept' && (
          <Keep id={id} label={status === 'hidden' ? 'Show again' : 'Keep'} />
        )}
        {status !== 'hidden' && <Hide id={id} />}
      </div>
    ),
  },
];

const NONE_REPORTED = {
  icon: mdiCheckAll,
  title: 'Nothing is reported',
  text: 'A review appears here when a shopper reports it.',
};

const NONE_DECIDED = {
  icon: mdiCommentTextOutline,
  title: 'No reviews here',
  text: 'A review moves here from Reported once it is hidden or kept.',
};

export function Reviews() {
  const { status = 'reported' } = useFilters();
  return (
    <Page title="Reviews">
      <Tabs path="/reviews" tabs={TABS} current={status} />
      <PagedTable
        label="Reviews"
        list={useList('/reviews', { status })}
        columns={columnsFor(status)}
        empty={status === 'reported' ? NONE_REPORTED : NONE_DECIDED}
      />
    </Page>
  );
}
