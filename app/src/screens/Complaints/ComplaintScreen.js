import { useTranslation } from 'react-i18next';
import { useComplaints } from '../../api/complaints';
import { usePolledPayment } from '../../api/payments';
import { refreshWallet } from '../../api/wallet';
import {
  Button,
  IconButton,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { UnlessOverdue } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { Escalation } from './Escalation';
import { Progress } from './Progress';
import { Summary } from './Summary';

const skeleton = <SkeletonRows count={3} height={180} />;

function LatestComplaint({ payment }) {
  const { t } = useTranslation('complaints');
  return (
    <QueryState
      query={useComplaints(payment)}
      skeleton={skeleton}
      empty={{
        icon: 'scale-balance',
        title: t('none.title'),
        message: t('none.message'),
      }}
    >
      {({ items: [complaint] }) => (
        <>
          <Summary complaint={complaint} payment={payment} />
          <UnlessOverdue payment={payment} />
          <Progress complaint={complaint} />
          <Escalation complaint={complaint} />
        </>
      )}
    </QueryState>
  );
}

export function ComplaintScreen({ navigation, route }) {
  const { t } = useTranslation('complaints');
  const { paymentId } = route.params;
  const query = usePolledPayment(paymentId);
  return (
    <Screen
      title={t('title')}
      right={
        <IconButton
          icon="headset"
          label={t('pay:support')}
          onPress={() => navigation.navigate(Routes.Support)}
        />
      }
      onRefresh={refreshWallet}
      footer={
        <Button
          icon="message-text-outline"
          label={t('messageSupport')}
          onPress={() => navigation.navigate(Routes.NewTicket, { paymentId })}
        />
      }
    >
      <QueryState query={query} skeleton={skeleton}>
        {payment => <LatestComplaint payment={payment} />}
      </QueryState>
    </Screen>
  );
}
