import { mdiForumOutline } from '@mdi/js';
import { Link } from 'wouter';
import { withQuery } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Pill } from '../../components/Pill.jsx';
import { RowLink, TwoLines } from '../../components/Table.jsx';
import { TICKET_STATES } from '../../utils/words.js';

const SHOWN = 5;

/** The latest tickets of an `orderId` or a `userId`, or nothing when there are none. */
export function TicketsCard(filter) {
  const tickets = useRecord('/tickets', filter).data?.items ?? [];
  const more = tickets.length > SHOWN && (
    <Link href={withQuery('/tickets', filter)}>See all</Link>
  );
  return (
    tickets.length > 0 && (
      <Card icon={mdiForumOutline} title="Tickets" note={more}>
        <ul className="rows">
          {tickets.slice(0, SHOWN).map(({ id, number, subject, status }) => (
            <li key={id}>
              <TwoLines below={subject}>
                <RowLink href={`/tickets/${id}`}>{number}</RowLink>
              </TwoLines>
              <Pill words={TICKET_STATES} value={status} />
            </li>
          ))}
        </ul>
      </Card>
    )
  );
}
