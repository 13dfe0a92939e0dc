import { UPI_APPS } from '@potli/rules/upiApps.js';
import { useMutation } from '@tanstack/react-query';
import { phoneSettings, savePhoneSettings } from '../system/phoneSettings.js';

const LOCKS = { asks: 'Fingerprint', opens: 'Face', none: 'None' };

const SIMS = {
  usual: 'As usual',
  replaced: 'A new card',
  undelivered: 'SMS gets lost',
  refused: 'Access refused',
};

const shopLink = () =>
  `upi://pay?pa=kitab.online@tamra&pn=Kitab%20Online&mc=5399&am=120.00&cu=INR&tr=order${Date.now()}`;

function save({ currentTarget }) {
  const form = new FormData(currentTarget);
  savePhoneSettings({
    lock: form.get('lock'),
    sim: form.get('sim'),
    upiApps: form.getAll('upiApps'),
  });
}

const Choice = ({ label, ...input }) => (
  <label>
    <input {...input} /> {label}
  </label>
);

const OneOf = ({ legend, name, choices, chosen }) => (
  <fieldset>
    <legend>{legend}</legend>
    {Object.entries(choices).map(([value, label]) => (
      <Choice
        key={value}
        type="radio"
        name={name}
        value={value}
        label={label}
        defaultChecked={value === chosen}
      />
    ))}
  </fieldset>
);

/** The phone around the app: its lock, its SIM, its other UPI apps, and a shop's app that asks Potli to pay. */
export function ThisPhone({ frame }) {
  const { lock, sim, upiApps } = phoneSettings();
  const call = useMutation({
    mutationFn: () =>
      frame.current.contentWindow.potli.openLinkForResult(shopLink()),
  });
  return (
    <section>
      <h2>This phone</h2>
      <form onChange={save}>
        <OneOf legend="Screen lock" name="lock" choices={LOCKS} chosen={lock} />
        <OneOf legend="SIM" name="sim" choices={SIMS} chosen={sim} />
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
