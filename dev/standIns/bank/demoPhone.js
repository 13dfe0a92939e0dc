/** The phone to which POST /shoppers binds a sign-in, and that the demo's UpiPad says it is. */
export const DEMO_DEVICE = 'demo-phone';

/** The first has the number of whoever is signing in. */
export const DEMO_SIMS = [
  { id: 'own', carrier: 'Vaani Mobile' },
  { id: 'other', carrier: 'Doorlink', number: '6000000000' },
];
