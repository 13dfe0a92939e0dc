import { useTranslation } from 'react-i18next';
import {
  ErrorNotice,
  Hint,
  Notice,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { CouponRow } from '../../components/coupons';
import { PayMethodPicker } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useMethodChoice } from '../../hooks/useMethodChoice';
import { goToTab } from '../../utils/navigation';
import { BuyerRow } from './BuyerRow';
import { ChangesSheet } from './ChangesSheet';
import { CheckoutAction } from './CheckoutAction';
import { OrderCard } from './OrderCard';
import { SplitOrderRow } from './SplitOrderRow';
import { useOrderDraft } from './useOrderDraft';
import { usePlaceOrder } from './usePlaceOrder';

export function CheckoutScreen({ navigation }) {
  const { t } = useTranslation('checkout');
  const draft = useOrderDraft();
  const { query, page, totals, delivery, news } = draft;
  const hasGoods = page?.cart.lines.length > 0;
  const choice = useMethodChoice({
    amountP: hasGoods ? totals.totalP : undefined,
    purpose: 'order',
    preferred: page?.lastPayMethod,
    refusals: { cod: delivery?.option.cashRefusal },
  });
  const placing = usePlaceOrder(draft, choice);
  const { problem, outOfStockIds } = placing;
  // A cart that an order has emptied is not news of this kind.
  const hasNews =
    news.changes.length > 0 &&
    !placing.isPending &&
    (hasGoods || outOfStockIds.length > 0);

  const footer = (hasGoods || problem) && (
    <>
      <ErrorNotice
        error={problem}
        onRetry={problem?.isRefusal ? undefined : placing.place}
      />
      {hasGoods && (
        <CheckoutAction
          delivery={delivery}
          choice={choice}
          isBusy={placing.isPending || query.isPlaceholderData}
          onPlace={placing.place}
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
        {({ cart, pendingPaymentId: id, lastBuyer }) => (
          <>
            {id && (
              <Notice
                title={t('pending.title')}
                message={t('pending.message')}
                action={{
                  label: t('pending.action'),
                  onPress: () => navigation.navigate(Routes.Payment, { id }),
                }}
              />
            )}
            <OrderCard page={page} totals={totals} delivery={delivery} />
            <SplitOrderRow cart={cart} delivery={delivery} />
            <PayMethodPicker choice={choice} />
            <CouponRow cart={totals} onChoose={draft.chooseCoupon} />
            {(totals.gstP > 0 || draft.buyer) && (
              <BuyerRow
                buyer={draft.buyer}
                lastBuyer={lastBuyer}
                onChange={draft.setBuyer}
              />
            )}
            {cart.cashbackP > 0 && (
              <Hint>{t('cart:summary.cashback', cart)}</Hint>
            )}
          </>
        )}
      </QueryState>
      {hasNews && (
        <ChangesSheet
          news={news}
          totals={totals}
          outOfStockIds={outOfStockIds}
          onPay={placing.canGoOn ? placing.place : undefined}
        />
      )}
    </Screen>
  );
}
