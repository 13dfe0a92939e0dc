import { awaitsPartner } from '@potli/rules/partnerOrders.js';
import { useTranslation } from 'react-i18next';
import { useRecharge } from '../../api/recharge';
import { LinkButton } from '../../components';
import { PartnerOrderScreen } from '../../components/partnerOrder';
import * as Routes from '../../constants/routes.js';
import { PlanCard } from './PlanCard';
import { Subscriber } from './Subscriber';

export function RechargeStatusScreen({ navigation, route }) {
  const { t } = useTranslation('recharge');
  const query = useRecharge(route.params.id);
  return (
    <PartnerOrderScreen
      title={t('title')}
      query={query}
      namespace="recharge"
      referenceLabel={t('reference')}
    >
      {({ number, operator, plan, status }) => (
        <>
          <Subscriber number={number} operator={operator} />
          <PlanCard plan={plan} />
          {!awaitsPartner({ status }) && (
            <LinkButton
              icon="repeat"
              label={t('repeat')}
              onPress={() =>
                navigation.push(Routes.PayRecharge, { number, operator, plan })
              }
            />
          )}
        </>
      )}
    </PartnerOrderScreen>
  );
}
