import { UPI_APPS } from '@potli/rules/upiApps.js';
import { useMutation } from '@tanstack/react-query';
import { phoneSettings, savePhoneSettings } from '../system/phoneSettings.js';

const LOCKS = { asks: 'Fingerprint', opens: 'Face', none: 'None' };

const shopLink = () =>
  `upi://pay?pa=kitab.online@tamra&pn=Kitab%20Online&mc=5399&am=120.00&cu=INR&tr=order${Date.now()}`;

function save({ currentTarget }) {
  const form = new FormData(currentTarget);
  savePhoneSettings({
    lock: form.get('lock'),
    upiApps: form.getAll('upiApps'),
  });
}

const Choice = ({ label, ...input }) => (
  <label>
    <input {...input} /> {label}
  </label>
);

/** The phone around the app: its lock, its other UPI apps, and a shop's app that asks Potli to pay. */
export function ThisPhone({ frame }) {
  const { lock, upiApps } = phoneSettings();
  const call = useMutation({
    mutationFn: () =>
      frame.current.contentWindow.potli.openLinkForResult(shopLink()),
  });
  return (
    <section>
      <h2>This phone</h2>
      <form onChange={save}>
        <fieldset>
          <legend>Screen lock</legend>
          {Object.entries(LOCKS).map(([value, label]) => (
            <Choice
              key={value}
              type="radio"
              name="lock"
              value={value}
              label={label}
              defaultChecked={value === lock}
            />
          ))}
        </fieldset>
        <fieldset>
          <legend>Other UPI apps</legend>
          {Object.entries(UPI_APPS).map(([id, { name }]) => (
            <Choice
              key={id}
              type="checkbox"
              name="upiApps"
              value={id}
              label={name}
              defaultChecked={upiApps.includes(id)}
            />
          ))}
        </fieldset>
        <button type="button" onClick={() => call.mutate()}>
          Have a shop’s app ask Potli for ₹120
        </button>
        {call.isSuccess && (
          <samp role="status">It heard: {call.data ?? 'cancelled'}</samp>
        )}
      </form>
    </section>
  );
}
