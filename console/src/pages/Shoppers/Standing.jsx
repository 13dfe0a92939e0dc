import { mdiAccountReactivateOutline, mdiLockOpenOutline } from '@mdi/js';
import { parseMobile } from '@potli/rules';
import { parseMessage } from '@potli/rules/tickets.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { Pill } from '../../components/Pill.jsx';

const STANDINGS = {
  active: ['Active', 'positive'],
  dormant: ['Dormant', 'caution'],
  detached: ['Detached', 'caution'],
  deleted: ['Deleted'],
};

export const STANDING_NOTES = {
  dormant:
    'This account has been unused for so long that its number may be someone else’s. A code alone does not open it. Ask a caller for what only its owner would know, and tell them nothing from it.',
  detached:
    'This account’s number went to another account. Everything in it is kept, and nobody can sign in until you restore it.',
};

export const StandingPill = ({ shopper }) => (
  <Pill words={STANDINGS} value={shopper.standing} />
);

const ProofField = () => (
  <Field
    as="textarea"
    name="reason"
    label="How you know that it is theirs"
    rows={3}
    hint="For the action log, which is kept for good. Leave out personal details."
  />
);

const Reopen = ({ id }) => (
  <Action
    kind="primary"
    label="Reopen account"
    icon={mdiLockOpenOutline}
    title="Reopen this account?"
    confirm="Reopen account"
    parsers={{ reason: parseMessage }}
    send={typed => api.post(`/shoppers/${id}/reopen`, typed)}
    done="Account reopened"
  >
    <p>
      Whoever has its number can then sign in with a code, and spend its wallet.
    </p>
    <ProofField />
  </Action>
);

const Restore = ({ id }) => (
  <Action
    kind="primary"
    label="Restore account"
    icon={mdiAccountReactivateOutline}
    title="Restore this account?"
    confirm="Restore account"
    parsers={{ phone: parseMobile, reason: parseMessage }}
    send={typed => api.post(`/shoppers/${id}/restore`, typed)}
    done="Account restored"
  >
    <Field name="phone" label="The owner’s mobile number today" type="tel" />
    <Field
      type="checkbox"
      name="detachOther"
      label="Detach any account that has that number"
      hint="For administrators only. It is signed out and kept whole. Accounts are never merged."
    />
    <ProofField />
  </Action>
);

export const StandingAction = ({ shopper: { id, standing } }) => (
  <>
    {standing === 'dormant' && <Reopen id={id} />}
    {standing === 'detached' && <Restore id={id} />}
  </>
);
