// Every brand here is invented.
const GADGET_BRANDS = [
  'Tarang',
  'Vidyuta',
  'Nabhik',
  'Kiranix',
  'Ojasvi',
  'Yantrik',
];

/** `brandsEach` is how many of the brands sell each item: all of them, unless it says otherwise. */
export const DEPARTMENTS = [
  {
    category: 'Mobiles',
    brands: GADGET_BRANDS,
    shelves: ['Smartphones', 'Phone accessories'],
  },
  {
    category: 'Gadgets',
    brands: GADGET_BRANDS,
    shelves: [
      'Computers',
      'Computer accessories',
      'Televisions',
      'Cameras',
      'Gaming',
    ],
  },
  {
    category: 'Gadgets',
    brands: ['Surila', 'Goonjan', 'Tarang', 'Dhunki', 'Jhankaar', 'Alaapi'],
    shelves: ['Audio'],
  },
  {
    category: 'Fashion',
    brands: [
      'Bunkari',
      'Dhaagewala',
      'Rangrezi',
      'Silvat',
      'Taanka',
      'Resha Lane',
      'Kapaasi',
    ],
    shelves: ["Men's clothing", "Women's clothing"],
  },
  {
    category: 'Fashion',
    brands: ['Daudo', 'Phurti', 'Chadhai', 'Kadamtal', 'Pagdandi', 'Chhalaang'],
    shelves: ['Footwear'],
  },
  {
    category: 'Fashion',
    brands: ['Raahgo', 'Dhoopra', 'Pahar & Co', 'Musafira', 'Nakhra', 'Thaath'],
    shelves: ['Bags and luggage', 'Watches', 'Eyewear'],
  },
  {
    category: 'Home',
    brands: [
      'Gharaunda',
      'Aangana',
      'Dehleez',
      'Chaukhat',
      'Baithak',
      'Roshandan',
    ],
    shelves: ['Furniture', 'Kitchen', 'Decor and lighting', 'Home utility'],
  },
  {
    category: 'Beauty',
    brands: [
      'Nikhaara',
      'Ubtani',
      'Gulaabo',
      'Kesarika',
      'Mogra Mist',
      'Shringa',
    ],
    shelves: ['Make-up', 'Skin care', 'Hair care', 'Grooming'],
  },
  {
    category: 'Sports',
    brands: ['Maidaani', 'Phurti', 'Chauka', 'Joshila', 'Chadhai'],
    shelves: ['Cricket', 'Games and fitness', 'Outdoors'],
  },
  {
    category: 'Toys',
    brands: ['Lattoo', 'Gudgudi', 'Natkhatt', 'Phirki', 'Jhunjhuna'],
    shelves: ['Soft toys', 'Games and puzzles', 'Remote control'],
  },
  {
    category: 'Books',
    brands: ['Panna Press', 'Syahi House', 'Kissa Ghar'],
    brandsEach: 1,
    shelves: ['Fiction', "Children's books", 'Cookbooks'],
  },
  {
    category: 'Books',
    brands: ['Likhaai', 'Syahi House', 'Takhti', 'Kaagzi'],
    shelves: ['Stationery'],
  },
  {
    category: 'Grocery',
    brands: ['Khetihar', 'Taazgi Farms', 'Baagbani'],
    shelves: ['Vegetables', 'Fruits'],
  },
  {
    category: 'Grocery',
    brands: ['Gwaala', 'Matki Fresh', 'Dudhiya', 'Charagah'],
    shelves: ['Dairy and eggs'],
  },
  {
    category: 'Grocery',
    brands: ['Khetihar', 'Annakut', 'Sunehri', 'Shahdi', 'Okhli'],
    shelves: [
      'Rice and atta',
      'Dals and pulses',
      'Oil and ghee',
      'Spices and sugar',
      'Breakfast',
    ],
  },
  {
    category: 'Grocery',
    brands: ['Chatkhara', 'Chuskee', 'Nukkad', 'Mithaas Co', 'Tapri'],
    shelves: ['Snacks', 'Tea and drinks'],
  },
  {
    category: 'Grocery',
    brands: ['Chamko', 'Jhakaas', 'Nirmalya', 'Ujlaa', 'Safedi'],
    shelves: ['Household'],
  },
];

export const SERIES = [
  'Stride',
  'Tempo',
  'Breeze',
  'Ridge',
  'Aura',
  'Nova',
  'Metro',
  'Orbit',
  'Classic',
  'Prime',
  'Urban',
  'Zest',
  'Halo',
  'Crest',
  'Drift',
  'Ember',
  'Vista',
  'Pulse',
  'Utsav',
  'Sahara',
];

const sameCost = values => Object.fromEntries(values.map(value => [value, 1]));
const packs = costs => ({ name: 'Pack', inTitle: true, costs });

/** The ways in which an item varies, with what each value multiplies its price by. */
export const VARIANTS = {
  size: { name: 'Size', costs: sameCost(['S', 'M', 'L', 'XL']) },
  waist: { name: 'Size', costs: sameCost(['30', '32', '34', '36']) },
  shoe: { name: 'Size', costs: sameCost(['UK 6', 'UK 7', 'UK 8', 'UK 9']) },
  storage: { name: 'Storage', costs: { '128 GB': 1, '256 GB': 1.15 } },
  memory: { name: 'Memory', costs: { '8 GB': 1, '16 GB': 1.14 } },
  binding: { name: 'Binding', costs: { Paperback: 1, Hardback: 1.7 } },
  loose: packs({ '500 g': 1, '1 kg': 1.9 }),
  sack: packs({ '1 kg': 1, '5 kg': 4.7 }),
  spice: packs({ '100 g': 1, '250 g': 2.3 }),
  can: packs({ '1 L': 1, '5 L': 4.8 }),
  carton: packs({ '500 ml': 1, '1 L': 1.95 }),
  bottle: packs({ '200 ml': 1, '400 ml': 1.8 }),
  tray: packs({ '6 pieces': 1, '12 pieces': 1.9 }),
  bunch: packs({ '1 bunch': 1 }),
  multipack: packs({ '1 pack': 1, '4 packs': 3.7 }),
};
