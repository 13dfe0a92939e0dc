import { fileURLToPath } from 'node:url';

// All made up. The texts describe the demo, and are not fit for a real shop.
const settings = {
  CUSTOMER_CARE_PHONE: '1800 000 0000',
  CUSTOMER_CARE_EMAIL: 'care@potli.example',
  GRIEVANCE_OFFICER_NAME: 'Lakshmi Menon',
  GRIEVANCE_OFFICER_POST: 'Head of Customer Relations',
  GRIEVANCE_OFFICER_PHONE: '080 0000 0000',
  GRIEVANCE_OFFICER_EMAIL: 'grievance@potli.example',
  PAYMENT_PROVIDER_NAME: 'Tamra Bank',
  PAYMENT_PROVIDER_CONTACT: 'payments@tamra.example',
  LEGAL_TEXTS_DIR: fileURLToPath(new URL('texts', import.meta.url)),
};

export default { open: () => ({ settings }) };
