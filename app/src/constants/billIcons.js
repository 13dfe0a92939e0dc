export const BILL_ICONS = {
  electricity: 'lightning-bolt',
  postpaid: 'cellphone-text',
  landline: 'phone-classic',
  broadband: 'router-wireless',
  gas: 'fire',
  water: 'water',
};
