import { OPERATORS } from '@potli/rules/recharge.js';
import { Card, ListRow } from '../../components';
import { formatPhone } from '../../utils/phone';

export const SERVICE_ICONS = { mobile: 'cellphone', dth: 'satellite-uplink' };

export function Subscriber({
  operator,
  service = OPERATORS[operator].service,
  number,
  circle,
  action,
}) {
  return (
    <Card divided>
      <ListRow
        icon={SERVICE_ICONS[service]}
        iconTile
        title={service === 'mobile' ? formatPhone(number) : number}
        subtitle={[OPERATORS[operator]?.name, circle]
          .filter(Boolean)
          .join(' · ')}
        action={action}
      />
    </Card>
  );
}
