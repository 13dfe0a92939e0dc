import { mdiPlus } from '@mdi/js';
import { formatRupees, parseAmount } from '@potli/rules';
import { MEMBERS_HEAD_START_S } from '@potli/rules/pricing.js';
import { addSeconds, DAY_S, MINUTE_S } from '@potli/rules/time.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { countFrom, parseIstField } from '../../utils/parsers.js';
import { toIstField } from '../../utils/time.js';

const PARSERS = {
  priceP: parseAmount,
  startsAt: parseIstField,
  endsAt: parseIstField,
  quantity: countFrom(1),
  limitPerShopper: countFrom(1),
};

export function NewDeal({ product }) {
  const startsAt = addSeconds(product.asOf, MEMBERS_HEAD_START_S);
  return (
    <Action
      label="Set up a deal"
      icon={mdiPlus}
      title="Set up a deal"
      confirm="Save deal"
      initial={{
        startsAt: toIstField(startsAt),
        endsAt: toIstField(addSeconds(startsAt, DAY_S)),
        limitPerShopper: '1',
      }}
      parsers={PARSERS}
      send={deal => api.post(`/products/${product.id}/deals`, deal)}
      done="Deal saved"
    >
      <p>
        Members get the price {MEMBERS_HEAD_START_S / MINUTE_S} minutes before
        it starts.
      </p>
      <Field
        name="priceP"
        label="Deal price (₹)"
        inputMode="decimal"
        hint={`Usually ${formatRupees(product.priceP)}`}
      />
      <div className="pair">
        <Field name="startsAt" label="Starts (IST)" type="datetime-local" />
        <Field name="endsAt" label="Ends (IST)" type="datetime-local" />
        <Field name="quantity" label="Units on offer" inputMode="numeric" />
        <Field
          name="limitPerShopper"
          label="Limit for each shopper"
          inputMode="numeric"
        />
      </div>
    </Action>
  );
}
