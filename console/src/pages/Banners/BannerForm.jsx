import { BANNER_LIMITS } from '@potli/rules/banners.js';
import { PRODUCT_LIMITS } from '@potli/rules/products.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { optional, parseIstField } from '../../utils/parsers.js';
import { toIstField } from '../../utils/time.js';
import {
  PLACE_PARSERS,
  PlaceFields,
  requiredLine,
} from '../Catalogue/fields.jsx';

export const FRONTS = { home: 'Home', grocery: 'Grocery' };

const PARSERS = {
  ...PLACE_PARSERS,
  title: requiredLine('Enter a headline.'),
  startsAt: optional(parseIstField),
  endsAt: optional(parseIstField),
};

const asTyped = ({ id: _id, picture: _picture, ...banner }) => ({
  ...banner,
  startsAt: toIstField(banner.startsAt),
  endsAt: banner.endsAt ? toIstField(banner.endsAt) : '',
});

/** Edits the `banner`, or adds one when there is none. */
export const BannerForm = ({ banner, ...button }) => (
  <Action
    {...button}
    title={banner ? 'Edit the banner' : 'Add a banner'}
    confirm="Save banner"
    initial={banner ? asTyped(banner) : { front: 'home' }}
    parsers={PARSERS}
    send={(values, newId) =>
      api.post(`/banners/${banner?.id ?? newId}`, values)
    }
    done="Banner saved"
  >
    <Field name="front" label="Shown on" as="select">
      {Object.entries(FRONTS).map(([front, name]) => (
        <option key={front} value={front}>
          {name}
        </option>
      ))}
    </Field>
    <div className="pair">
      <Field name="title" label="Headline" maxLength={BANNER_LIMITS.title} />
      <Field
        name="hindiTitle"
        label="Headline in Hindi"
        lang="hi"
        maxLength={BANNER_LIMITS.title}
      />
    </div>
    <div className="pair">
      <Field
        name="subtitle"
        label="Second line"
        maxLength={BANNER_LIMITS.subtitle}
      />
      <Field
        name="hindiSubtitle"
        label="Second line in Hindi"
        lang="hi"
        maxLength={BANNER_LIMITS.subtitle}
      />
    </div>
    <p>A tap opens the products that match whichever of these you fill in.</p>
    <div className="pair">
      <Field name="q" label="Search words" maxLength={PRODUCT_LIMITS.name} />
      <Field name="brand" label="Brand" maxLength={PRODUCT_LIMITS.name} />
    </div>
    <PlaceFields />
    <div className="pair">
      <Field
        name="startsAt"
        label="Starts (IST)"
        type="datetime-local"
        hint="Empty for now."
      />
      <Field
        name="endsAt"
        label="Ends (IST)"
        type="datetime-local"
        hint="Empty for never."
      />
    </div>
  </Action>
);
