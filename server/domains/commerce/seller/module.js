import { defineModule } from '../../../platform/defineModule.js';
import { requireWholeSeller, settings } from './settings.js';

export default defineModule({ settings, start: requireWholeSeller });
