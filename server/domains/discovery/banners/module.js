import { defineModule } from '../../../platform/defineModule.js';
import { followCategory } from './banners.js';

export default defineModule({
  tables: ['banners'],
  on: { categoryMoved: followCategory },
});
