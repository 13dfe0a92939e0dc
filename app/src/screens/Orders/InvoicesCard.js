import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useInvoiceLink } from '../../api/orders';
import { Card, ListRow } from '../../components';
import { showError } from '../../utils/alerts';

function InvoiceRow({ orderId, invoice: { id, kind, number, taxP } }) {
  const { t } = useTranslation('orders');
  const link = useInvoiceLink(orderId);
  const title = t(
    `invoices.kind.${kind === 'invoice' && taxP === 0 ? 'bill' : kind}`,
  );
  const open = url => Linking.openURL(url).catch(showError);
  return (
    <ListRow
      icon="file-document-outline"
      title={title}
      subtitle={`${number} · PDF`}
      action={{
        icon: 'tray-arrow-down',
        label: t('invoices.download'),
        spokenLabel: `${t('invoices.download')} ${title} ${number}`,
        disabled: link.isPending,
        onPress: () => link.mutate(id, { onSuccess: open }),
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
