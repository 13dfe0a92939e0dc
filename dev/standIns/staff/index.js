import { addStaff, listStaff } from '../../../server/staff/index.js';

const password = 'open the potli';

export const TEST_LOGINS = [
  { role: 'admin', name: 'Anita Rao', email: 'admin@potli.test', password },
  { role: 'agent', name: 'Imran Shaikh', email: 'agent@potli.test', password },
];

async function seed(ctx, { sampleData }) {
  if (!sampleData) {
    return;
  }
  const known = (await listStaff(ctx)).map(({ email }) => email);
  const missing = TEST_LOGINS.filter(({ email }) => !known.includes(email));
  await Promise.all(missing.map(login => addStaff(ctx, login)));
}

export default {
  open: () => ({
    seed,
    controls(app) {
      app.get('/staff-logins', async () => ({ items: TEST_LOGINS }));
    },
  }),
};
