export const awaitsPartner = ({ status }) =>
  status === 'processing' || status === 'cancelling';
