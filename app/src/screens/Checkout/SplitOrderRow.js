import { cartTotals, linesIn } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';
import { asSeen } from '../../utils/checkout';
import { formatDay } from '../../utils/dates';

/** The way out when groceries would wait for the other goods, or cannot go where those can. */
export function SplitOrderRow({ cart, delivery: { address, option } }) {
  const { t } = useTranslation('checkout');
  const navigation = useNavigation();
  const { groceryDay } = cart.delivery;
  const areBarred = address?.refusal?.code === 'groceriesNotServed';
  const wouldWait = groceryDay && option.day && groceryDay < option.day;
  if (cart.allGrocery || !(areBarred || wouldWait)) {
    return null;
  }
  const group = areBarred ? 'shop' : 'grocery';
  const orderAlone = () =>
    navigation.replace(Routes.Checkout, {
      group,
      addressId: address?.id,
      seen: asSeen(cartTotals(linesIn(cart.lines, group), cart.isMember, cart)),
    });
  return (
    <Card divided>
      <ListRow
        icon="basket-outline"
        title={areBarred ? t('cart:checkoutOnly.shop') : t('groceries.alone')}
        subtitle={
          !areBarred && t('groceries.sooner', { day: formatDay(groceryDay) })
        }
        onPress={orderAlone}
      />
    </Card>
  );
}
