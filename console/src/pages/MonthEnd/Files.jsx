import { mdiDownload } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { api, withQuery } from '../../api/client.js';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/States.jsx';
import { TwoLines } from '../../components/Table.jsx';

export const BOOKS = {
  'sales-register.csv': 'Every line of every invoice and credit note',
  'ledger.csv': 'Every debit and credit',
  'unmatched-orders.csv': 'Orders whose money and invoices differ this month',
  'settlements.csv': 'What the gateway paid, line by line',
  'courier-cash.csv': 'Each parcel’s cash, by courier',
};

export const GSTR1 = {
  'b2b,sez,de.csv': 'Invoices to businesses',
  'b2cl.csv': 'Large invoices to consumers in other states',
  'b2cs.csv': 'Other sales to consumers, by state and rate',
  'cdnr.csv': 'Credit notes to businesses',
  'cdnur.csv': 'Credit notes on large invoices',
  'exemp.csv': 'Goods at 0%',
  'hsn(b2b).csv': 'Sales to businesses, by HSN code',
  'hsn(b2c).csv': 'Sales to consumers, by HSN code',
  'docs.csv': 'The numbers issued',
};

function File({ name, about, month, gstin }) {
  // The GST tool's files keep the names that it gives them.
  const savedAs = gstin ? name : `${month}-${name}`;
  const download = useMutation({
    mutationFn: () =>
      api.download(
        withQuery('/month-end/file', { name, month, gstin }),
        savedAs,
      ),
    meta: { changesNothing: true },
  });
  return (
    <li>
      <TwoLines below={about}>
        {name}
        {download.error && (
          <Notice tone="negative">{download.error.message}</Notice>
        )}
      </TwoLines>
      <Button
        icon={mdiDownload}
        aria-label={`Download ${name}`}
        busy={download.isPending}
        onClick={() => download.mutate()}
      />
    </li>
  );
}

export const Files = ({ files, ...asked }) => (
  <ul className="rows">
    {Object.entries(files).map(([name, about]) => (
      <File key={name} name={name} about={about} {...asked} />
    ))}
  </ul>
);
