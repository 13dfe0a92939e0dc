import { mdiUpload } from '@mdi/js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { fileUpTo } from '../../utils/parsers.js';

export function CourierFile({ onReport }) {
  async function upload({ file, ...options }) {
    const report = await api.upload('/orders/import', file, options);
    onReport({ ...report, done: 'updated', haveShipped: true });
  }
  return (
    <Action
      label="Courier’s file"
      icon={mdiUpload}
      title="Upload a courier’s file"
      confirm="Upload"
      parsers={{ file: fileUpTo(5) }}
      send={upload}
    >
      <p>
        It needs a column of order numbers, and one of tracking numbers or
        statuses. An order’s CSV with its tracking filled in will do.
      </p>
      <Field
        name="file"
        type="file"
        label="CSV file or workbook"
        accept=".csv,.xlsx,text/csv"
        hint="Up to 2,000 rows."
      />
      <Field
        name="courier"
        label="Courier"
        maxLength={60}
        hint="For the rows that name none."
      />
      <Field
        name="ship"
        type="checkbox"
        label="Mark these orders shipped"
        hint="Each gets its invoice. Leave this off to save only what the file says."
      />
    </Action>
  );
}
