import { PRODUCT_LIMITS } from '@potli/rules/products.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { countFrom, fileUpTo } from '../../utils/parsers.js';
import { describePlace } from '../../utils/productWords.js';
import { formatCount } from '../../utils/words.js';
import {
  orNull,
  PLACE_PARSERS,
  PlaceFields,
  requiredLine,
} from '../Catalogue/fields.jsx';
import { PictureField } from '../Catalogue/Gallery.jsx';

const parseName = requiredLine('Enter a name.');

export function CategoryActions({ row, position }) {
  const { category, subcategory, hindiName, picture } = row;
  const name = subcategory || category;
  const path = `/categories/${row.id}`;
  const button = label => ({ label, name: `${label}: ${name}`, kind: 'quiet' });

  async function rename(typed) {
    if (typed.hindiName !== hindiName) {
      await api.post(`${path}/hindi-name`, { hindiName: typed.hindiName });
    }
    if (typed.name !== name) {
      const renamed = {
        [subcategory ? 'subcategory' : 'category']: typed.name,
      };
      await api.post(`${path}/move`, { category, subcategory, ...renamed });
    }
  }

  return (
    <div className="row end">
      <Action
        {...button('Rename')}
        title={`Rename ${name}`}
        confirm="Save names"
        initial={{ name, hindiName: hindiName ?? '' }}
        parsers={{ name: parseName, hindiName: orNull }}
        send={rename}
        done="Names saved"
      >
        <Field name="name" label="Name" maxLength={PRODUCT_LIMITS.name} />
        <Field
          name="hindiName"
          label="Name in Hindi"
          lang="hi"
          maxLength={PRODUCT_LIMITS.name}
        />
      </Action>
      <Action
        {...button('Picture')}
        title={`The picture of ${name}`}
        confirm="Save picture"
        parsers={{ file: (files, { remove }) => remove || fileUpTo(10)(files) }}
        send={({ file, remove }) =>
          remove
            ? api.post(`${path}/picture/remove`)
            : api.upload(`${path}/picture`, file)
        }
        done="Picture saved"
      >
        <PictureField />
        {picture && (
          <Field
            name="remove"
            type="checkbox"
            label="Show one of its products instead"
          />
        )}
      </Action>
      <Action
        {...button('Reorder')}
        title={`Where should ${name} stand?`}
        confirm="Save place"
        initial={{ position: String(position) }}
        parsers={{ position: countFrom(1) }}
        send={values => api.post(`${path}/position`, values)}
        done="Order saved"
      >
        <Field
          name="position"
          label="Place"
          inputMode="numeric"
          hint="1 is the first."
        />
      </Action>
      <Action
        {...button('Merge or move')}
        title={`Merge or move ${describePlace(row)}`}
        confirm="Move the products"
        parsers={{ ...PLACE_PARSERS, category: parseName }}
        send={place => api.post(`${path}/move`, { ...place, merge: true })}
        done="Products moved"
      >
        <p>
          All that it lists ({formatCount(row.products)}) goes to the place
          below, as will whatever a later import lists under this name. A merge
          cannot be undone.
        </p>
        <PlaceFields />
      </Action>
    </div>
  );
}
