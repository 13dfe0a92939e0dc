import { OPERATORS, operatorsOf } from '@potli/rules/recharge.js';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, ListRow, Sheet } from '../../components';

/** No `chosen` operator means that it is detected from the number. */
export function OperatorSheet({ visible, service, chosen, onChoose, onClose }) {
  const { t } = useTranslation('recharge');
  const choose = operator => () => {
    onChoose(operator);
    onClose();
  };
  return (
    <Sheet visible={visible} title={t('chooseOperator')} onClose={onClose}>
      <Card divided role="radiogroup">
        <ListRow
          icon="auto-fix"
          iconTile
          title={t('detect')}
          control="radio"
          checked={!chosen}
          onPress={choose(undefined)}
        />
        {operatorsOf(service).map(operator => (
          <ListRow
            key={operator}
            left={
              <Avatar
                ground="paper"
                name={OPERATORS[operator].name}
                size={40}
              />
            }
            title={OPERATORS[operator].name}
            control="radio"
            checked={operator === chosen}
            onPress={choose(operator)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
