import { defineModule } from '../../../platform/defineModule.js';

export default defineModule({
  tables: ['closed_attempts'],
  deletion: { erases: ['closed_attempts'] },
});
