import { useTranslation } from 'react-i18next';
import { createRecharge } from '../../api/recharge';
import { PartnerCheckout } from '../../components/partnerOrder';
import { usePartnerCheckout } from '../../hooks/usePartnerCheckout';
import { PlanCard } from './PlanCard';
import { Subscriber } from './Subscriber';

export function PayRechargeScreen({ navigation, route }) {
  const { t } = useTranslation('recharge');
  const { number, operator, plan } = route.params;
  const checkout = usePartnerCheckout({
    purpose: 'recharge',
    amountP: plan.amountP,
    create: createRecharge,
    onError({ code, amountP }) {
      if (code === 'amountChanged') {
        navigation.setParams({ plan: { ...plan, amountP } });
      }
    },
  });
  return (
    <PartnerCheckout
      title={t('title')}
      checkout={checkout}
      onPay={() => checkout.buy({ number, operator, planId: plan.id })}
    >
      <Subscriber number={number} operator={operator} />
      <PlanCard plan={plan} />
    </PartnerCheckout>
  );
}
