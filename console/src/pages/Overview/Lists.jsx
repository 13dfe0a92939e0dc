import { mdiChevronRight } from '@mdi/js';
import { sumOf } from '@potli/rules/money.js';
import { Icon } from '../../components/Icon.jsx';
import { Pictured } from '../../components/Picture.jsx';
import { RowLink } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';
import { Lines, Panel, Rupees } from './parts.jsx';

const QUEUES = {
  toPack: { label: 'Orders to pack', href: '/orders?status=placed' },
  toShip: { label: 'Orders to ship', href: '/orders?status=packed' },
  onTheWay: { label: 'With couriers', href: '/orders?status=shipped' },
  tickets: {
    label: 'Tickets to answer',
    href: '/tickets',
    lateness: 'due',
    tone: 'caution',
  },
  returns: {
    label: 'Returns to check',
    href: '/orders?status=returnRequested',
  },
  problems: { label: 'Payment problems', href: '/problems' },
};

const Queue = ({
  label,
  href,
  waiting,
  late,
  lateness = 'late',
  tone = 'negative',
}) => (
  <li>
    <b className="waiting">{formatCount(waiting)}</b>
    <RowLink href={href}>{label}</RowLink>
    {late > 0 && (
      <span className={`pill ${tone}`}>
        {formatCount(late)} {lateness}
      </span>
    )}
    <Icon path={mdiChevronRight} />
  </li>
);

export const WorkWaiting = ({ work }) => (
  <Panel
    look="listing"
    title="Work waiting"
    note={`${formatCount(sumOf(Object.values(work), ({ waiting }) => waiting))} in all`}
  >
    <ul>
      {Object.entries(QUEUES).map(([name, queue]) => (
        <Queue key={name} {...queue} {...work[name]} />
      ))}
    </ul>
  </Panel>
);

export const TopProducts = ({ products }) => (
  <Panel look="listing" title="Top products" note="Today">
    <Lines empty="Nothing has sold yet today.">
      {products.map(({ id, title, image, units, salesP }) => (
        <li key={id}>
          <Pictured image={image} below={`${formatCount(units)} sold`}>
            <RowLink href={`/products/${id}`}>{title}</RowLink>
          </Pictured>
          <Rupees paise={salesP} />
        </li>
      ))}
    </Lines>
  </Panel>
);

export const UnansweredSearches = ({ searches }) => (
  <Panel look="listing" title="Searches that found nothing" note="7 days">
    <Lines empty="Every search found something.">
      {searches.map(({ query, unanswered }) => (
        <li key={query}>
          <RowLink href="/searches">{query}</RowLink>
          <span className="aside">
            {formatCount(unanswered)} {unanswered === 1 ? 'search' : 'searches'}
          </span>
          <Icon path={mdiChevronRight} />
        </li>
      ))}
    </Lines>
  </Panel>
);
