import { startPotli } from '../../../harness/potli.js';

const potli = await startPotli();
const { paths } = await potli.api.get('/docs/json').finally(potli.close);
process.send(paths, () => process.exit());
