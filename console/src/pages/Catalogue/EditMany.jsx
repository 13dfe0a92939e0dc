import { Refusal } from '@potli/rules';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Button } from '../../components/Button.jsx';
import { formatCount } from '../../utils/words.js';
import {
  PLACE_PARSERS,
  PlaceFields,
  TAX_PARSERS,
  TaxFields,
} from './fields.jsx';

function SetOnMany({ chosen, onSaved, children, ...action }) {
  async function send(values) {
    const given = Object.entries(values).filter(
      ([, value]) => (value ?? '') !== '',
    );
    if (given.length === 0) {
      throw new Refusal('required', 'Fill in at least one of these.');
    }
    const changes = Object.fromEntries(given);
    const result = await api.post('/catalogue/edit', { ...chosen, changes });
    onSaved();
    return result;
  }
  return (
    <Action
      title="Set a category, HSN or GST rate"
      confirm="Save"
      parsers={{ ...PLACE_PARSERS, ...TAX_PARSERS }}
      send={send}
      done={({ count }) => `Products changed: ${formatCount(count)}`}
      {...action}
    >
      <p>{children} What you leave empty stays as it is.</p>
      <PlaceFields />
      <TaxFields noRate="As it is" />
    </Action>
  );
}

/** Acts on the ticked products or, where the list is narrowed by `matching`, on all of it. */
export function EditMany({ selectedIds, onSelect, matching }) {
  const clear = () => onSelect([]);
  return (
    <div className="row batch" role="group" aria-label="Selected products">
      {selectedIds.length > 0 ? (
        <>
          <b>{formatCount(selectedIds.length)} selected</b>
          <Button kind="quiet" onClick={clear}>
            Clear
          </Button>
          <SetOnMany
            kind="primary"
            label="Change these"
            chosen={{ ids: selectedIds }}
            onSaved={clear}
          >
            This changes the ticked products and all their variants.
          </SetOnMany>
        </>
      ) : (
        <>
          {matching && (
            <SetOnMany
              label="Change all in this list"
              chosen={{ matching }}
              onSaved={clear}
            >
              This changes every product in this list, also those not shown yet.
            </SetOnMany>
          )}
          <small>
            Tick some products, to set their category, HSN or GST rate together.
          </small>
        </>
      )}
    </div>
  );
}
