import { useWatch } from 'react-hook-form';
import {
  parseAccountNumber,
  parseIfsc,
  parseVpa,
} from '@potli/rules/typedInput.js';
import { api } from '../../api/client.js';
import { useIsAdmin } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { required } from '../../utils/parsers.js';

/** An `Action` that only admins see, and that asks why. `fields(values)` gives the rest of its request. */
export function Correction({
  path,
  fields,
  initial,
  parsers,
  children,
  ...action
}) {
  return (
    useIsAdmin() && (
      <Action
        {...action}
        initial={{ ...initial, reason: '' }}
        parsers={{ ...parsers, reason: required('Say why, for the log.') }}
        send={(values, clientRequestId) =>
          api.post(path, {
            ...fields?.(values),
            reason: values.reason,
            clientRequestId,
          })
        }
      >
        {children}
        <Field
          name="reason"
          label="Reason"
          hint="It is kept in the action log."
          maxLength={500}
        />
      </Action>
    )
  );
}

const onlyFor =
  (places, parse) =>
  (text, { to }) =>
    places.includes(to) ? parse(text) : undefined;

/** The `initial` and `parsers` of a form that holds `Destination`. */
export const DESTINATION = {
  initial: { to: 'vpa', name: '', vpa: '', account: '', ifsc: '' },
  parsers: {
    name: onlyFor(
      ['vpa', 'account'],
      required('Enter the name on the account.'),
    ),
    vpa: onlyFor(['vpa'], parseVpa),
    account: onlyFor(['account'], parseAccountNumber),
    ifsc: onlyFor(['account'], parseIfsc),
  },
};

export function Destination({ offersWallet }) {
  const to = useWatch({ name: 'to' });
  return (
    <>
      <Field name="to" label="Send to" as="select">
        <option value="vpa">A UPI ID</option>
        <option value="account">A bank account</option>
        {offersWallet && <option value="wallet">Their wallet</option>}
      </Field>
      {to !== 'wallet' && (
        <Field name="name" label="Account holder" maxLength={100} />
      )}
      {to === 'vpa' && <Field name="vpa" label="UPI ID" />}
      {to === 'account' && (
        <div className="pair">
          <Field name="account" label="Account number" inputMode="numeric" />
          <Field name="ifsc" label="IFSC" />
        </div>
      )}
    </>
  );
}
