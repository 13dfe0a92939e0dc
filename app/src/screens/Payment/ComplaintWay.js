import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComplain, useComplaints } from '../../api/complaints';
import {
  Button,
  Card,
  ErrorNotice,
  LinkButton,
  ListRow,
  Sheet,
} from '../../components';
import * as Routes from '../../constants/routes.js';

function ReasonSheet({ payment, reasons, onClose, onRaised }) {
  const { t } = useTranslation('complaints');
  const complaining = useComplain(payment);
  const [picked, setPicked] = useState(
    reasons.length === 1 ? reasons[0] : null,
  );
  return (
    <Sheet
      visible
      title={t('raise.title')}
      subtitle={t('raise.subtitle')}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          label={t('raise.send')}
          disabled={!picked}
          reason={t('raise.pickFirst')}
          loading={complaining.isPending}
          onPress={() => complaining.mutate(picked, { onSuccess: onRaised })}
        />
      }
    >
      <ErrorNotice error={complaining.error} />
      <Card paper divided>
        {reasons.map(reason => (
          <ListRow
            key={reason}
            title={t(`reasons.${reason}`)}
            control="radio"
            checked={reason === picked}
            onPress={() => setPicked(reason)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

/** A receipt's way to its complaint, and to raising one. */
export function ComplaintWay({ payment }) {
  const { t } = useTranslation('complaints');
  const navigation = useNavigation();
  const { items: [latest] = [], reasons = [] } =
    useComplaints(payment).data ?? {};
  const [offered, setOffered] = useState(null);

  function track() {
    setOffered(null);
    navigation.navigate(Routes.Complaint, { paymentId: payment.id });
  }

  return (
    <>
      {latest && (
        <Card paper divided>
          <ListRow
            icon="scale-balance"
            title={t('number', latest)}
            subtitle={t(`status.${latest.status}`)}
            onPress={track}
          />
        </Card>
      )}
      {reasons.length > 0 && (
        <LinkButton
          icon="scale-balance"
          label={t('raise.action')}
          onPress={() => setOffered(reasons)}
        />
      )}
      {offered && (
        <ReasonSheet
          payment={payment}
          reasons={offered}
          onClose={() => setOffered(null)}
          onRaised={track}
        />
      )}
    </>
  );
}
