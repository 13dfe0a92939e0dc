import { addAddress } from '../../../server/domains/identity/index.js';

const HOME = {
  label: 'Home',
  line1: '14 Palm Grove',
  line2: 'Indiranagar',
  city: 'Bengaluru',
  state: 'Karnataka',
  pincode: '560038',
};

export default {
  open: () => ({
    async equipShopper(ctx, { id, name, phone }) {
      const address = await addAddress(ctx, id, { ...HOME, name, phone });
      return { addressId: address.id };
    },
  }),
};
