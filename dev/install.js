import { installWhatIsMissing } from './support/install.js';

installWhatIsMissing();
