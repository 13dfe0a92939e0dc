import { useTranslation } from 'react-i18next';
import { useSaveDownload } from '../../api/files';
import { useInvoiceLink } from '../../api/orders';
import { Card, ListRow } from '../../components';

function InvoiceRow({ orderId, invoice: { id, kind, number, taxP } }) {
  const { t } = useTranslation('orders');
  const link = useInvoiceLink(orderId);
  const title = t(
    `invoices.kind.${kind === 'invoice' && taxP === 0 ? 'bill' : kind}`,
  );
  const download = useSaveDownload();
  const save = url =>
    download.mutate({ url, name: `${number.replaceAll('/', '-')}.pdf` });
  return (
    <ListRow
      icon="file-document-outline"
      title={title}
      subtitle={`${number} · PDF`}
      action={{
        icon: 'tray-arrow-down',
        label: t('invoices.download'),
        spokenLabel: `${t('invoices.download')} ${title} ${number}`,
        disabled: link.isPending || download.isPending,
        onPress: () => link.mutate(id, { onSuccess: save }),
      }}
    />
  );
}

export const InvoicesCard = ({ order: { id, invoices = [] } }) =>
  invoices.length > 0 && (
    <Card paper divided>
      {invoices.map(invoice => (
        <InvoiceRow key={invoice.id} orderId={id} invoice={invoice} />
      ))}
    </Card>
  );
