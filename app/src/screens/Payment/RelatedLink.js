import { awaitsBank } from '@potli/rules/paymentStanding.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components';
import { purposeOf } from '../../utils/purposes';

/** Leads to what was bought, or else to paying again, which waits for the bank's final answer. */
export function RelatedLink({ payment }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  const { subjectRoute, formRoute } = purposeOf(payment);
  const subject = subjectRoute?.(payment);
  const route = subject ?? (awaitsBank(payment) ? null : formRoute?.(payment));
  return (
    route && (
      <LinkButton
        icon={subject ? 'text-box-outline' : 'repeat'}
        label={subject ? t(`view.${payment.purpose}`) : t('payAgain')}
        onPress={() => navigation.push(route.name, route.params)}
      />
    )
  );
}
