import { mdiDownload, mdiPrinterOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client.js';
import { Button } from '../../components/Button.jsx';
import { Notice } from '../../components/States.jsx';

const printed = (label, paper, fileName) => ({
  label,
  icon: mdiPrinterOutline,
  fetch: orderIds =>
    api.download('/orders/print', fileName, { orderIds, paper }),
});

const PAPERS = {
  pickList: printed('Pick list', 'pickList', 'pick-list.pdf'),
  labels: printed('Labels', 'labels', 'labels.pdf'),
  invoices: printed('Invoices', 'invoices', 'invoices.pdf'),
  csv: {
    label: 'CSV',
    icon: mdiDownload,
    fetch: orderIds =>
      api.download('/orders/export', 'orders.csv', { orderIds }),
  },
};

/** A download button for each paper that suits orders which have, or have not, shipped. */
export function Papers({ orderIds, haveShipped }) {
  const download = useMutation({
    mutationFn: name => PAPERS[name].fetch(orderIds),
  });
  const names = haveShipped
    ? ['labels', 'invoices', 'csv']
    : ['pickList', 'labels', 'csv'];
  return (
    <>
      {names.map(name => (
        <Button
          key={name}
          icon={PAPERS[name].icon}
          busy={download.isPending && download.variables === name}
          onClick={() => download.mutate(name)}
        >
          {PAPERS[name].label}
        </Button>
      ))}
      {download.error && (
        <Notice tone="negative">{download.error.message}</Notice>
      )}
    </>
  );
}
