import { useFormContext, useFormState } from 'react-hook-form';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import {
  asTyped,
  hourInWords,
  SPEEDS,
  WEEKDAYS,
  ZONE_PARSERS,
} from './fields.js';
import './ZoneForm.css';

const HOURS = Array.from({ length: 24 }, (_, index) => 24 - index);

function Ticks({ name, label, choices }) {
  const { register } = useFormContext();
  const error = useFormState({ name }).errors[name];
  return (
    <fieldset className="ticks">
      <legend>{label}</legend>
      {Object.entries(choices).map(([value, words]) => (
        <label key={value}>
          <input type="checkbox" value={value} {...register(name)} /> {words}
        </label>
      ))}
      {error && (
        <small className="error" role="alert">
          {error.message}
        </small>
      )}
    </fieldset>
  );
}

/** Edits `zone`, or adds it if it has no id. It takes the props of the `Action` that opens it. */
export const ZoneForm = ({ zone, ...action }) => (
  <Action
    confirm="Save zone"
    initial={asTyped(zone)}
    parsers={ZONE_PARSERS}
    send={fields => api.post(zone.id ? `/zones/${zone.id}` : '/zones', fields)}
    done="Zone saved"
    {...action}
  >
    <div className="pair">
      <Field name="name" label="Name" />
      <Field name="cutOffHour" label="Cut-off (IST)" as="select">
        {HOURS.map(hour => (
          <option key={hour} value={hour}>
            {hourInWords(hour)}
          </option>
        ))}
      </Field>
    </div>
    {(!zone.id || zone.pincodes.length > 0) && (
      <Field
        name="pincodes"
        label="Pincodes"
        as="textarea"
        rows={2}
        hint="Whole pincodes or their first digits, such as 744, 682555"
      />
    )}
    <div className="pair">
      <Field
        name="standardDays"
        label="Days for standard delivery"
        inputMode="numeric"
      />
      <Field
        name="groceryDays"
        label="Days for groceries"
        inputMode="numeric"
        placeholder="No groceries"
      />
      <Field name="isServed" label="We deliver here" type="checkbox" />
      <Field name="takesCash" label="Cash on delivery" type="checkbox" />
    </div>
    <Ticks name="speeds" label="Also offered" choices={SPEEDS} />
    <Ticks name="closedWeekdays" label="No delivery on" choices={WEEKDAYS} />
    <Field
      name="holidays"
      label="Holidays"
      as="textarea"
      rows={2}
      hint="Dates such as 26-01-2027, with commas between them"
    />
  </Action>
);
