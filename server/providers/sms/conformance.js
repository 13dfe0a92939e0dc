export default [
  {
    title: 'sends one test SMS to your number',
    needs: ['phone'],
    run: (sms, { phone }) =>
      sms.send({ phone, text: 'This is a test from Potli.' }),
  },
];
