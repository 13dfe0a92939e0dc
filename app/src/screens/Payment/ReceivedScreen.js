import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedTransfer } from '../../api/transfers';
import {
  BandedCard,
  LinkButton,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { Detail, Reference } from './Detail';
import { Receipt, ReceiptActions, ReceiptBanner } from './Receipt';

function ReceivedReceipt({ transfer, ref }) {
  const { t } = useTranslation('payment');
  const { payerName, payerVpa, account, vpa, upiRef, note } = transfer;
  return (
    <Receipt ref={ref}>
      <ReceiptBanner
        tone="positive"
        icon="arrow-bottom-left"
        headline={t('received.headline')}
        amountP={transfer.amountP}
        time={transfer.createdAt}
      />
      <BandedCard
        divided
        icon="receipt-text-outline"
        title={t('details.transfer')}
      >
        <Detail
          label={t('received.from')}
          value={payerName}
          remark={payerVpa}
        />
        <Detail label={t('received.into')} value={account} remark={vpa} />
        {Boolean(upiRef) && (
          <Reference label={t('details.upiRef')} value={upiRef} />
        )}
        {Boolean(note) && <Detail label={t('details.note')} value={note} />}
      </BandedCard>
    </Receipt>
  );
}

export function ReceivedScreen({ navigation, route }) {
  const { t } = useTranslation('payment');
  const query = useReceivedTransfer(route.params.id);
  const receipt = useRef(null);
  const footer = query.data && (
    <ReceiptActions
      receipt={receipt}
      leaveLabel={t('common:done')}
      onLeave={navigation.goBack}
    />
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={200} />}
      >
        {transfer => (
          <>
            <ReceivedReceipt ref={receipt} transfer={transfer} />
            <LinkButton
              icon="send-outline"
              label={t('sendMoney:payName', { name: transfer.payerName })}
              onPress={() =>
                navigation.push(Routes.Amount, { vpa: transfer.payerVpa })
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
