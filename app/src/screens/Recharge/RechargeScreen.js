import { OPERATORS, SERVICES } from '@potli/rules/recharge.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecharges } from '../../api/recharge';
import { Screen } from '../../components';
import { RecentPartnerOrders } from '../../components/partnerOrder';
import { Segments } from '../../components/Segments';
import * as Routes from '../../constants/routes.js';
import { NumberForm } from './NumberForm';
import { SERVICE_ICONS } from './Subscriber';

function describe({ operator, number }) {
  const { name, service } = OPERATORS[operator];
  return { icon: SERVICE_ICONS[service], name, number };
}

export function RechargeScreen() {
  const { t } = useTranslation('recharge');
  const [service, setService] = useState('mobile');
  const recharges = useRecharges();
  return (
    <Screen title={t('title')} onRefresh={recharges.refetch}>
      <Segments
        choices={SERVICES}
        chosen={service}
        labelOf={each => t(`services.${each}`)}
        onChoose={setService}
      />
      <NumberForm key={service} service={service} />
      <RecentPartnerOrders
        title={t('recent.title')}
        query={recharges}
        empty={{ title: t('recent.none'), message: t('recent.noneHint') }}
        describe={describe}
        route={Routes.RechargeStatus}
      />
    </Screen>
  );
}
