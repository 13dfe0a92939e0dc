import './Conversation.css';
import { mdiForumOutline, mdiSendOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { parseMessage, typedSinceSending } from '@potli/rules/tickets.js';
import { useRef } from 'react';
import { api, newRequestId } from '../../api/client.js';
import { useSession } from '../../api/session.js';
import { Card } from '../../components/Card.jsx';
import { Field, Form, Submit } from '../../components/Form.jsx';
import { formatTime } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';

// By agent and ticket, so that a half-written reply outlives a look at the order.
const drafts = new Map();

function sendOnControlEnter({ key, ctrlKey, metaKey, repeat, target }) {
  if (key === 'Enter' && (ctrlKey || metaKey) && !repeat) {
    target.form.querySelector('[type=submit]').click();
  }
}

function ReplyForm({ ticketId }) {
  const draftKey = useSession(({ staff }) => `${staff?.id} ${ticketId}`);
  const lastTry = useRef(null);

  function send({ text }) {
    if (lastTry.current?.text !== text) {
      lastTry.current = { text, clientRequestId: newRequestId() };
    }
    return api.post(`/tickets/${ticketId}/reply`, lastTry.current);
  }

  function startAfresh(_ticket, form) {
    const left = typedSinceSending(
      form.getValues('text'),
      lastTry.current.text,
    );
    lastTry.current = null;
    drafts.set(draftKey, left);
    form.setValue('text', left);
  }

  return (
    <Form
      initial={{ text: drafts.get(draftKey) }}
      parsers={{ text: parseMessage }}
      send={send}
      done="Reply sent"
      onDone={startAfresh}
    >
      <Field
        as="textarea"
        name="text"
        label="Your reply"
        hint="The shopper gets a notification and sees your first name. Ctrl+Enter sends."
        rows={4}
        onInput={({ target }) => drafts.set(draftKey, target.value)}
        onKeyDown={sendOnControlEnter}
      />
      <div className="row end">
        <Submit icon={mdiSendOutline}>Send reply</Submit>
      </div>
    </Form>
  );
}

function Message({ writer, from, agent = 'Support', text, refundP, at }) {
  const author = from === 'user' ? writer : agent;
  // A refund's text is in the shopper's language.
  return refundP ? (
    <li className="event">
      <span className="pill positive">
        {formatRupees(refundP)} refunded under the guarantee
      </span>
      <small>{formatTime(at)}</small>
    </li>
  ) : (
    <li className={from}>
      <p className="typed">{text}</p>
      <small>{joinFacts(author, formatTime(at))}</small>
    </li>
  );
}

export const Conversation = ({ ticket, writer }) => (
  <Card
    icon={mdiForumOutline}
    title="Conversation"
    note={joinFacts(ticket.number, ticket.about)}
  >
    <ol className="messages">
      {ticket.messages.map((message, index) => (
        <Message key={index} writer={writer} {...message} />
      ))}
    </ol>
    <ReplyForm ticketId={ticket.id} />
  </Card>
);
