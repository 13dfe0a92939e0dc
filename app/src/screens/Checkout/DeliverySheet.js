import { useTranslation } from 'react-i18next';
import { Card, Sheet } from '../../components';
import { MemberPerkNote } from '../../components/shop';
import { ArrivalRow } from './ArrivalRow';

export function DeliverySheet({ cart, delivery }) {
  const { t } = useTranslation('checkout');
  const choose = type =>
    type === 'slot' ? delivery.openSheet('slot') : delivery.chooseOption(type);
  return (
    <Sheet
      visible={delivery.sheet === 'option'}
      title={t('options.title')}
      onClose={delivery.closeSheet}
    >
      <Card divided paper>
        {delivery.options.map(option => (
          <ArrivalRow
            key={option.type}
            option={option}
            slot={option.type === 'slot' ? delivery.slot : undefined}
            control="radio"
            checked={option === delivery.option}
            onPress={() => choose(option.type)}
          />
        ))}
      </Card>
      <MemberPerkNote cart={cart} />
    </Sheet>
  );
}
