import { mdiBadgeAccountOutline, mdiCellphone } from '@mdi/js';
import { api } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Page } from '../../components/Page.jsx';
import { nameOf, ShopperCard } from '../../components/Shopper.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { TwoLines } from '../../components/Table.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { actionEvent } from '../../utils/actions.js';
import { formatTime } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';
import { TicketsCard } from '../Tickets/TicketsCard.jsx';
import { STANDING_NOTES, StandingAction, StandingPill } from './Standing.jsx';

function Phone({ userId, session: { id, deviceName, createdAt, lastUsedAt } }) {
  const name = deviceName || 'Unnamed phone';
  const times = joinFacts(
    `Signed in ${formatTime(createdAt)}`,
    `Last used ${formatTime(lastUsedAt)}`,
  );
  return (
    <li>
      <TwoLines below={times}>{name}</TwoLines>
      <Action
        label="Sign out"
        name={`Sign out ${name}`}
        title={`Sign out ${name}?`}
        confirm="Sign it out"
        send={() => api.post(`/shoppers/${userId}/sign-out`, { sessionId: id })}
        done="Phone signed out"
      >
        <p>
          It stops working at once, and gets no more notifications. If its SIM
          was lost too, tell the shopper to have their carrier block it.
        </p>
      </Action>
    </li>
  );
}

const Details = ({ shopper, shopper: { id, sessions, actions, standing } }) => (
  <div className="split">
    <div className="stack">
      {STANDING_NOTES[standing] && <Notice>{STANDING_NOTES[standing]}</Notice>}
      <Card icon={mdiCellphone} title="Signed-in phones">
        {sessions.length > 0 ? (
          <ul className="rows">
            {sessions.map(session => (
              <Phone key={session.id} userId={id} session={session} />
            ))}
          </ul>
        ) : (
          <p>No phone is signed in.</p>
        )}
      </Card>
      <TicketsCard userId={id} />
      {actions.length > 0 && (
        <Card icon={mdiBadgeAccountOutline} title="What staff did">
          <Timeline events={actions.map(actionEvent)} />
        </Card>
      )}
    </div>
    <ShopperCard
      shopper={shopper}
      facts={{
        'Former number': shopper.formerPhone,
        Joined: formatTime(shopper.createdAt),
        'Last active': shopper.lastActiveAt && formatTime(shopper.lastActiveAt),
        Detached: shopper.detachedAt && formatTime(shopper.detachedAt),
      }}
    />
  </div>
);

export function ShopperAccount({ id }) {
  const query = useRecord(`/shoppers/${id}`);
  const shopper = query.data;
  return (
    <Page
      title={shopper ? nameOf(shopper) : 'Shopper'}
      back={{ href: '/shoppers', label: 'shoppers' }}
      badge={shopper && <StandingPill shopper={shopper} />}
      actions={shopper && <StandingAction shopper={shopper} />}
    >
      <Loaded query={query}>{() => <Details shopper={shopper} />}</Loaded>
    </Page>
  );
}
