// Made up, with a GSTIN whose check digit is right.
const settings = {
  SELLER_NAME: 'Potli Retail Private Limited',
  SELLER_ADDRESS: '7 Godown Street, Peenya, Bengaluru 560058, Karnataka',
  SELLER_GSTIN: '29ZZZCZ0000Z1ZX',
  FSSAI_LICENCE: '10000000000000',
  ASSUMED_GST_RATE_BP: '1800',
};

export default { open: () => ({ settings }) };
