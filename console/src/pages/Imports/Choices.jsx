import { mdiTuneVariant } from '@mdi/js';
import { cleanTyped } from '@potli/rules/typedInput.js';
import { useId } from 'react';
import { Card } from '../../components/Card.jsx';
import { choose, openFile, useUpload } from './upload.js';

const TICKS = {
  grocery: 'These are all groceries',
  paise: 'Prices are in paise, not rupees',
  addTax: 'Prices leave out GST, so add it',
};

function Choice({ label, as: Input = 'input', ...input }) {
  const id = useId();
  return (
    <div className={input.type === 'checkbox' ? 'field tick' : 'field'}>
      <label htmlFor={id}>{label}</label>
      <Input id={id} {...input} />
    </div>
  );
}

/** Each change makes a new preview: a tick at once, and a text when it is left. */
export function Choices() {
  const { file, preview, choices } = useUpload();
  const typed = (name, tidy) => ({
    defaultValue: choices[name],
    onBlur: ({ target: { value } }) =>
      tidy(value) !== String(choices[name] ?? '') &&
      choose({ [name]: tidy(value) }),
    onKeyDown: ({ key, target }) => key === 'Enter' && target.blur(),
  });
  return (
    <Card icon={mdiTuneVariant} title="Choices">
      {preview.sheets.length > 1 && (
        <Choice
          as="select"
          label="Sheet"
          value={preview.sheets[0]}
          onChange={({ target }) => openFile(file, target.value)}
        >
          {preview.sheets.map(sheet => (
            <option key={sheet} value={sheet}>
              {sheet}
            </option>
          ))}
        </Choice>
      )}
      <Choice
        label="Stock for new products that give none"
        inputMode="numeric"
        {...typed('stock', text => cleanTyped(text).replaceAll(',', ''))}
      />
      <Choice
        label="Category for new products that give none"
        placeholder="Fashion > Kurtas"
        {...typed('category', text => text.trim())}
      />
      {Object.entries(TICKS).map(([name, label]) => (
        <Choice
          key={name}
          type="checkbox"
          label={label}
          checked={Boolean(choices[name])}
          onChange={({ target }) => choose({ [name]: target.checked })}
        />
      ))}
    </Card>
  );
}
