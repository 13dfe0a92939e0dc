import { mdiFingerprint, mdiPlus } from '@mdi/js';
import { api } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable, TwoLines } from '../../components/Table.jsx';
import { required } from '../../utils/parsers.js';
import { makePasskey } from '../../utils/passkeys.js';
import { formatTime } from '../../utils/time.js';

const PARSERS = { password: required('Enter your password.') };

const PasswordField = () => (
  <Field
    name="password"
    label="Your password"
    type="password"
    autoComplete="current-password"
  />
);

async function add({ name, password }) {
  const options = await api.post('/passkeys/options', { password });
  await api.post('/passkeys', { name, credential: await makePasskey(options) });
}

const AddPasskey = () => (
  <Action
    kind="primary"
    label="Add a passkey"
    icon={mdiPlus}
    title="Add a passkey"
    confirm="Continue"
    parsers={{ ...PARSERS, name: required('Name this passkey.') }}
    send={add}
    done="Passkey added"
  >
    <p>
      From then on you sign in with your password and a passkey. Any other
      browser that you are signed in on is signed out.
    </p>
    <Field name="name" label="Name" hint="Such as Work laptop" maxLength={80} />
    <PasswordField />
  </Action>
);

const RemovePasskey = ({ id, name }) => (
  <Action
    label="Remove"
    name={`Remove ${name}`}
    title={`Remove ${name}?`}
    confirm="Remove passkey"
    parsers={PARSERS}
    send={typed => api.post(`/passkeys/${id}/remove`, typed)}
    done="Passkey removed"
  >
    <p>With no passkey left, your password alone signs you in.</p>
    <PasswordField />
  </Action>
);

const COLUMNS = [
  {
    title: 'Passkey',
    cell: ({ name, createdAt }) => (
      <TwoLines below={`Added ${formatTime(createdAt)}`}>{name}</TwoLines>
    ),
  },
  {
    title: 'Last used',
    cell: ({ lastUsedAt }) => (lastUsedAt ? formatTime(lastUsedAt) : 'Not yet'),
  },
  { title: 'Action', end: true, cell: row => <RemovePasskey {...row} /> },
];

const EMPTY = {
  icon: mdiFingerprint,
  title: 'No passkeys yet',
  text: 'Add one, and a stolen password is no longer enough to open your account.',
};

export const Passkeys = () => (
  <Page title="Your passkeys" actions={<AddPasskey />}>
    <PagedTable
      label="Passkeys"
      list={useList('/passkeys')}
      columns={COLUMNS}
      empty={EMPTY}
    />
  </Page>
);
