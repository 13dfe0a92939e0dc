import { PAY_METHODS } from '@potli/rules/payMethods.js';
import { useTranslation } from 'react-i18next';
import { useCheckout } from '../../api/checkout';
import {
  Hint,
  Notice,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { PayMethodPicker } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { goToTab } from '../../utils/navigation';
import { AddressSheet } from './AddressSheet';
import { CheckoutAction } from './CheckoutAction';
import { DeliveryCard } from './DeliveryCard';
import { OrderProblem } from './OrderProblem';
import { OrderSummary } from './OrderSummary';
import { SlotSheet } from './SlotSheet';
import { useDelivery } from './useDelivery';
import { usePlaceOrder } from './usePlaceOrder';

const asOrderLine = ({ product: { title, options, images }, ...line }) => ({
  ...line,
  title,
  options,
  image: images[0],
});

export function CheckoutScreen({ navigation, route }) {
  const { t } = useTranslation('checkout');
  const group = route.params?.group;
  const query = useCheckout(group);
  useRefetchOnFocus(query);
  const page = query.data;
  const hasGoods = page?.cart.lines.length > 0;
  const delivery = useDelivery(page);
  const choice = useMethodChoice({
    amountP: hasGoods ? delivery.totalP : undefined,
    methods: PAY_METHODS,
    preferred: page?.lastPayMethod,
  });
  const placing = usePlaceOrder(page?.pendingPaymentId);

  async function placeOrder() {
    const how = await choice.confirm();
    if (how) {
      const request = {
        group,
        addressId: delivery.address.id,
        deliveryType: delivery.option.type,
        slotStart: delivery.slot?.start,
        payMethod: how.method,
        totalP: delivery.totalP,
      };
      placing.mutate({ request, how, lines: page.cart.lines });
    }
  }

  const footer = (hasGoods || placing.isError) && (
    <>
      <OrderProblem placing={placing} />
      {hasGoods && (
        <CheckoutAction
          cart={page.cart}
          delivery={delivery}
          choice={choice}
          isPlacing={placing.isPending}
          onPlace={placeOrder}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={240} />}
        isEmpty={() => !hasGoods}
        empty={{
          icon: 'cart-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: {
            label: t('keepShopping'),
            onPress: () => goToTab(Routes.Shop),
          },
        }}
      >
        {({ pendingPaymentId }) => (
          <>
            {pendingPaymentId && (
              <Notice
                title={t('pending.title')}
                message={t('pending.message')}
                action={{
                  label: t('pending.action'),
                  onPress: () =>
                    navigation.navigate(Routes.Payment, {
                      id: pendingPaymentId,
                    }),
                }}
              />
            )}
            <DeliveryCard cart={page.cart} delivery={delivery} />
            <PayMethodPicker choice={choice} />
            <OrderSummary order={{ lines: page.cart.lines.map(asOrderLine) }} />
            {page.cart.cashbackP > 0 && (
              <Hint>{t('cart:summary.cashback', page.cart)}</Hint>
            )}
            <AddressSheet addresses={page.addresses} delivery={delivery} />
            {delivery.sheet === 'slot' && (
              <SlotSheet page={page} delivery={delivery} />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
