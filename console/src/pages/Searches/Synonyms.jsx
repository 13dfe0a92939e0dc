import { mdiEqual } from '@mdi/js';
import { api } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Field } from '../../components/Form.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { Table } from '../../components/Table.jsx';

function someWords(typed) {
  if (!typed.trim()) {
    throw new Error('Type a word or a few.');
  }
  return typed;
}

export const AddSynonym = ({ phrase = '', ...button }) => (
  <Action
    label="Add synonym"
    {...button}
    title="Add a synonym"
    confirm="Save synonym"
    initial={{ phrase, meaning: '' }}
    parsers={{ phrase: someWords, meaning: someWords }}
    send={synonym => api.post('/synonyms', synonym)}
    done="Synonym saved"
  >
    <Field name="phrase" label="Shoppers type" maxLength={60} />
    <Field
      name="meaning"
      label="Also find"
      maxLength={100}
      hint="The words that your products use. Put commas between several names."
    />
  </Action>
);

const COLUMNS = [
  { title: 'Shoppers type', cell: ({ phrase }) => <b>{phrase}</b> },
  { title: 'Also finds', cell: ({ meaning }) => meaning },
  {
    title: 'Actions',
    end: true,
    cell: ({ id, phrase, meaning }) => (
      <Action
        label="Remove"
        name={`Remove ${phrase}`}
        kind="danger"
        title="Remove this synonym?"
        confirm="Remove synonym"
        send={() => api.post(`/synonyms/${id}/remove`)}
        done="Synonym removed"
      >
        <p>
          A search for “{phrase}” will stop finding “{meaning}”.
        </p>
      </Action>
    ),
  },
];

export function Synonyms() {
  const query = useRecord('/synonyms');
  return (
    <Card icon={mdiEqual} title="Synonyms">
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Table label="Synonyms" columns={COLUMNS} rows={items} />
          ) : (
            <Empty
              icon={mdiEqual}
              title="No synonyms"
              text="Add one when shoppers have another name for something that you sell."
            />
          )
        }
      </Loaded>
    </Card>
  );
}
