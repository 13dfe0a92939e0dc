import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components';
import { useHasRoute } from '../../navigation/actions';
import { formRouteOf, purchaseRouteOf } from './routesFrom';

/** Leads to what was bought, or else to paying again, which waits for the bank's final answer. */
export function RelatedLink({ payment, transfer }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const isAnswered = !['pending', 'timedOut'].includes(payment.stage);
  const purchase = purchaseRouteOf(payment);
  const route =
    purchase ?? (isAnswered ? formRouteOf(payment, transfer) : null);
  return (
    useHasRoute(route?.name) && (
      <LinkButton
        icon={purchase ? 'text-box-outline' : 'repeat'}
        label={purchase ? t(`view.${payment.purpose}`) : t('payAgain')}
        onPress={() => navigation.push(route.name, route.params)}
      />
    )
  );
}
