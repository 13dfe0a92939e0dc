import { ADDRESS_PARSERS } from '../../../../rules/address.js';
import { parsePincode } from '../../../../rules/index.js';
import { ApiError, found, parseField } from '../../../platform/errors.js';
import { idParams, listOf, object, string } from '../../../platform/schemas.js';
import { getUser } from '../accounts/index.js';
import {
  addAddress,
  deleteAddress,
  listAddresses,
  updateAddress,
} from './addressBook.js';
import { findPlace, statesAround } from './pincodes.js';
import { address, addressRequest, typedPincode } from './schemas.js';

// The state decides the tax, so one that cannot be the pincode's is queried.
async function checkState({ pincode, state: typed }) {
  const states = await statesAround(pincode);
  if (states.length > 0 && !states.includes(typed)) {
    const state = (await findPlace(pincode))?.state ?? states[0];
    throw new ApiError(
      400,
      'stateMismatch',
      `Pincode ${pincode} is in ${state}. Check the pincode and the state.`,
      { field: 'state', pincode, state },
    );
  }
}

/** The recipient is the shopper, and the city and state are the pincode's, unless the request says otherwise. */
async function readAddress(ctx, userId, body) {
  const pincode = parseField(body, 'pincode', parsePincode);
  const place = body.city && body.state ? {} : await findPlace(pincode);
  const typed = {
    label: 'Home',
    line2: '',
    city: '',
    state: '',
    ...place,
    ...body,
  };
  const parsed = Object.entries(ADDRESS_PARSERS)
    .filter(([field]) => field in typed)
    .map(([field, parse]) => [field, parseField(typed, field, parse)]);
  const fields = Object.fromEntries(parsed);
  await checkState(fields);
  const { name, phone } = await getUser(ctx, userId);
  return { name, phone, ...fields, isDefault: body.isDefault };
}

export function routes(app, ctx) {
  app.get(
    '/addresses',
    {
      schema: {
        summary: 'Saved addresses, the default first',
        response: { 200: listOf(address) },
      },
    },
    async ({ userId }) => ({ items: await listAddresses(ctx, userId) }),
  );

  app.post(
    '/addresses',
    {
      schema: {
        summary: 'Add an address. The first becomes the default',
        body: addressRequest,
        response: { 200: address },
      },
    },
    async ({ userId, body }) =>
      addAddress(ctx, userId, await readAddress(ctx, userId, body)),
  );

  app.put(
    '/addresses/:id',
    {
      schema: {
        summary: 'Change an address. Orders keep the copy they were made with',
        params: idParams,
        body: addressRequest,
        response: { 200: address },
      },
    },
    async ({ userId, params, body }) =>
      updateAddress(
        ctx,
        userId,
        params.id,
        await readAddress(ctx, userId, body),
      ),
  );

  app.delete(
    '/addresses/:id',
    {
      schema: {
        summary: 'Delete an address',
        params: idParams,
        response: { 200: object({}) },
      },
    },
    async ({ userId, params }) => {
      await deleteAddress(ctx, userId, params.id);
      return {};
    },
  );

  app.get(
    '/pincodes/:pincode',
    {
      schema: {
        summary: 'The city and state of a pincode',
        params: object({ pincode: typedPincode }),
        response: { 200: object({ city: string, state: string }) },
      },
    },
    async ({ params }) =>
      found(
        await findPlace(parseField(params, 'pincode', parsePincode)),
        'pincode',
      ),
  );
}
