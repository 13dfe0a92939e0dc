import { awaitsBank } from '@potli/rules/paymentStanding.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components';
import { formRouteOf, purchaseRouteOf } from './routesFrom';

/** Leads to what was bought, or else to paying again, which waits for the bank's final answer. */
export function RelatedLink({ payment }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const purchase = purchaseRouteOf(payment);
  const route = purchase ?? (awaitsBank(payment) ? null : formRouteOf(payment));
  return (
    route && (
      <LinkButton
        icon={purchase ? 'text-box-outline' : 'repeat'}
        label={purchase ? t(`view.${payment.purpose}`) : t('payAgain')}
        onPress={() => navigation.push(route.name, route.params)}
      />
    )
  );
}
