import { installWhatIsMissing } from './support/install.js';

installWhatIsMissing();
await import('./potli-demo.js');
