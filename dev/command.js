// `potli`, as npm's scripts run it in a clone.
import { resolve } from 'node:path';
import { installWhatIsMissing } from './support/install.js';

installWhatIsMissing();
const { storageSettings } = await import('../server/platform/settings.js');

// npm runs scripts at the root. The data is where `npm start` has it; a file is where it was typed.
const { DATA_DIR, INIT_CWD } = process.env;
process.env.DATA_DIR = resolve(DATA_DIR || storageSettings.DATA_DIR.default);
process.chdir(INIT_CWD ?? '.');
await import('../bin/potli.js');
