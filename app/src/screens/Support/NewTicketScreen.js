import {
  claimsOpenTo,
  MAX_MESSAGE_LENGTH,
  parseMessage,
} from '@potli/rules/tickets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../api/orders';
import { usePolledPayment } from '../../api/payments';
import { useOpenTicket } from '../../api/support';
import {
  BandedCard,
  Button,
  Card,
  FormField,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParsedForm } from '../../hooks/useParsedForm';
import { orderRow, paymentRow } from './rows';

function AboutOrder({ id, claim, onClaim }) {
  const { t } = useTranslation('support');
  return (
    <QueryState compact query={useOrder(id)}>
      {order => (
        <>
          <Card divided paper>
            <ListRow {...orderRow(order)} />
          </Card>
          {claimsOpenTo(order).length > 0 && (
            <BandedCard
              divided
              icon="comment-question-outline"
              title={t('new.what')}
            >
              {[...claimsOpenTo(order), null].map(choice => (
                <ListRow
                  key={String(choice)}
                  control="radio"
                  title={choice ? t(`claim.${choice}`) : t('ask.other')}
                  subtitle={choice && t('guarantee.covered')}
                  subtitleColor="positive"
                  checked={choice === claim}
                  onPress={() => onClaim(choice)}
                />
              ))}
            </BandedCard>
          )}
        </>
      )}
    </QueryState>
  );
}

function AboutPayment({ id }) {
  return (
    <QueryState compact query={usePolledPayment(id)}>
      {payment => (
        <Card divided paper>
          <ListRow {...paymentRow(payment)} />
        </Card>
      )}
    </QueryState>
  );
}

export function NewTicketScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('support');
  const { orderId, paymentId } = params;
  const [claim, setClaim] = useState(params.claim ?? null);
  const form = useParsedForm({ text: parseMessage }, { text: '' });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const openTicket = useOpenTicket();

  const send = form.submit(async ({ text }) => {
    const { id } = await openTicket.mutateAsync({
      orderId,
      paymentId,
      claim,
      text,
    });
    allowLeaving();
    navigation.replace(Routes.Ticket, { id });
  });

  return (
    <Screen
      title={t('new.title')}
      footer={
        <Button
          needsNetwork
          label={claim ? t('new.sendClaim') : t('new.send')}
          loading={openTicket.isPending}
          onPress={send}
        />
      }
    >
      {orderId && <AboutOrder id={orderId} claim={claim} onClaim={setClaim} />}
      {paymentId && <AboutPayment id={paymentId} />}
      <FormField
        multiline
        form={form}
        name="text"
        label={t('new.label')}
        hint={t('willReply')}
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <Notice tone="neutral" icon="lock-outline" message={t('new.noSecrets')} />
    </Screen>
  );
}
