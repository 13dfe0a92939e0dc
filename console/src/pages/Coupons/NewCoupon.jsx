import { mdiPlus } from '@mdi/js';
import { parseAmount, Refusal } from '@potli/rules';
import { parseCouponCode } from '@potli/rules/coupons.js';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { countFrom, optional, parseIstField } from '../../utils/parsers.js';

// No 0, O, 1 or I, which are misread.
const CODE_LETTERS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const randomCode = () =>
  Array.from(
    crypto.getRandomValues(new Uint8Array(10)),
    byte => CODE_LETTERS[byte % CODE_LETTERS.length],
  ).join('');

function parsePercent(text) {
  const percent = countFrom(1)(text?.replace('%', ''));
  if (percent > 100) {
    throw new Refusal('badPercent', 'Enter a percentage up to 100.');
  }
  return percent;
}

const onlyFor = (kind, parse) => (text, values) =>
  values.kind === kind ? parse(text) : undefined;

// By line, since a category's name may have a comma in it.
const lines = text =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

const PARSERS = {
  code: text => optional(parseCouponCode)(text) ?? randomCode(),
  percent: onlyFor('percent', parsePercent),
  maxOffP: onlyFor('percent', optional(parseAmount)),
  amountP: onlyFor('amount', parseAmount),
  minimumP: optional(parseAmount),
  startsAt: optional(parseIstField),
  endsAt: optional(parseIstField),
  categories: lines,
  brands: lines,
  maxUses: optional(countFrom(1)),
  usesPerNumber: optional(countFrom(1)),
};

const INITIAL = {
  kind: 'percent',
  categories: '',
  brands: '',
  usesPerNumber: '1',
  isListed: false,
  firstOrderOnly: false,
};

function ValueFields() {
  const kind = useWatch({ name: 'kind' });
  return (
    <div className="pair">
      {kind === 'percent' && (
        <>
          <Field name="percent" label="Percentage" inputMode="numeric" />
          <Field
            name="maxOffP"
            label="At most (₹)"
            inputMode="decimal"
            placeholder="No cap"
          />
        </>
      )}
      {kind === 'amount' && (
        <Field name="amountP" label="Amount (₹)" inputMode="decimal" />
      )}
      <Field
        name="minimumP"
        label="Minimum (₹)"
        inputMode="decimal"
        placeholder="None"
      />
    </div>
  );
}

export const NewCoupon = () => (
  <Action
    label="New coupon"
    kind="primary"
    icon={mdiPlus}
    title="New coupon"
    confirm="Save coupon"
    initial={INITIAL}
    parsers={PARSERS}
    send={coupon => api.post('/coupons', coupon)}
    done="Coupon saved"
  >
    <div className="pair">
      <Field name="code" label="Code" placeholder="A random one" />
      <Field name="kind" label="Gives" as="select">
        <option value="percent">A percentage off</option>
        <option value="amount">An amount off</option>
        <option value="freeDelivery">Free delivery</option>
      </Field>
    </div>
    <ValueFields />
    <div className="pair">
      <Field
        name="startsAt"
        label="Starts (IST)"
        type="datetime-local"
        hint="Blank for now"
      />
      <Field
        name="endsAt"
        label="Ends (IST)"
        type="datetime-local"
        hint="Blank for no end"
      />
      <Field
        name="categories"
        label="Categories"
        as="textarea"
        rows={2}
        placeholder="All, or one on each line"
      />
      <Field
        name="brands"
        label="Brands"
        as="textarea"
        rows={2}
        placeholder="All, or one on each line"
      />
      <Field
        name="maxUses"
        label="Uses in all"
        inputMode="numeric"
        placeholder="No limit"
      />
      <Field
        name="usesPerNumber"
        label="Uses for each number"
        inputMode="numeric"
        placeholder="No limit"
      />
      <Field name="firstOrderOnly" label="First order only" type="checkbox" />
      <Field name="isListed" label="Offer it in every cart" type="checkbox" />
    </div>
  </Action>
);
