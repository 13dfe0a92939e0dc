import { useTranslation } from 'react-i18next';
import { createRecharge } from '../../api/recharge';
import { PayStep } from '../../components/purchase';
import * as Routes from '../../constants/routes.js';
import { usePayStep } from '../../hooks/usePayStep';
import { PlanCard } from './PlanCard';
import { Subscriber } from './Subscriber';

export function PayRechargeScreen({ navigation, route }) {
  const { t } = useTranslation('recharge');
  const { number, operator, plan } = route.params;
  const step = usePayStep({
    purpose: 'recharge',
    amountP: plan.amountP,
    create: createRecharge,
    success: Routes.RechargeStatus,
    onError({ code, amountP }) {
      if (code === 'amountChanged') {
        navigation.setParams({ plan: { ...plan, amountP } });
      }
    },
  });
  return (
    <PayStep
      title={t('title')}
      step={step}
      onPay={() => step.buy({ number, operator, planId: plan.id })}
    >
      <Subscriber number={number} operator={operator} />
      <PlanCard plan={plan} />
    </PayStep>
  );
}
