import { mdiPackageVariantClosed, mdiPlaylistRemove } from '@mdi/js';
import { unitsIn } from '@potli/rules/cart.js';
import { METHODS } from '@potli/rules/payMethods.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { formatTime } from '../../utils/time.js';
import { rupeesIfAny } from '../../utils/words.js';
import { CancelItems } from './CallingOff.jsx';
import { GuaranteeRefund } from './GuaranteeRefund.jsx';
import { Lines, RepackNotice, showsMoney, totalsOf } from './parts.jsx';

const canCancelPart = order =>
  showsMoney(order) &&
  order.canCancel &&
  order.placedAt &&
  unitsIn(order.lines) > 1;

export const ItemCards = ({ order }) => (
  <>
    <Card
      icon={mdiPackageVariantClosed}
      title="Items"
      note={METHODS[order.payMethod].label}
    >
      <RepackNotice order={order} />
      <Lines lines={order.lines} />
      <Facts facts={totalsOf(order)} />
      <div className="row">
        {canCancelPart(order) && <CancelItems order={order} />}
        <GuaranteeRefund order={order} />
      </div>
    </Card>
    {order.cancellations.map(
      ({ id, lines, reason, amountP, refundP, createdAt }) => (
        <Card
          key={id}
          icon={mdiPlaylistRemove}
          title={`Cancelled ${formatTime(createdAt)}`}
        >
          <Lines lines={lines} />
          <Facts
            facts={{
              Reason: reason ?? 'The shopper’s choice',
              'Taken off the total': rupeesIfAny(amountP),
              Refund: rupeesIfAny(refundP),
            }}
          />
        </Card>
      ),
    )}
  </>
);
