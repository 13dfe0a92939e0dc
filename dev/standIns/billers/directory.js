const digits = (label, minLength, maxLength = minLength) => ({
  label,
  minLength,
  maxLength,
  digitsOnly: true,
});
const characters = (...format) => ({ ...digits(...format), digitsOnly: false });

// Made up: `[name, area, the format of its consumers' numbers]`.
const BY_CATEGORY = {
  electricity: [
    ['Roshnai Power', 'Maharashtra', digits('Consumer number', 12)],
    ['Deepshikha Vidyut', 'Delhi', digits('CA number', 9)],
    ['Belaku Electricity Supply', 'Karnataka', digits('Account ID', 10)],
    [
      'Minnal Power Distribution',
      'Tamil Nadu',
      digits('Service number', 9, 12),
    ],
    ['Jonaki Bidyut', 'West Bengal', digits('Consumer ID', 11)],
    ['Marudhar Urja Vitran', 'Rajasthan', characters('K number', 12)],
  ],
  postpaid: [
    ['Baatcheet Mobile', 'All India', digits('Mobile number', 10)],
    ['Sandesa Postpaid', 'All India', digits('Mobile number', 10)],
  ],
  landline: [
    ['Doorvani Telephones', 'All India', digits('Number with STD code', 11)],
    ['Ghanti Landline', 'Delhi and Mumbai', digits('Account number', 10)],
  ],
  broadband: [
    ['Resham Fibre', 'All India', characters('Customer ID', 6, 12)],
    ['Jaalika Broadband', 'South India', digits('Account number', 8, 12)],
  ],
  gas: [
    ['Angeethi Piped Gas', 'Delhi', digits('BP number', 10)],
    ['Sigdi City Gas', 'Gujarat', digits('Customer ID', 12)],
  ],
  water: [
    ['Baoli Water Board', 'Delhi', digits('K number', 10)],
    ['Kalyani Water Supply', 'Bengaluru', characters('RR number', 8)],
  ],
};

export const BILLERS = Object.entries(BY_CATEGORY).flatMap(
  ([category, billers]) =>
    billers.map(([name, area, consumerNoFormat]) => ({
      id: name.split(' ')[0].toLowerCase(),
      name,
      category,
      area,
      consumerNoFormat,
    })),
);
