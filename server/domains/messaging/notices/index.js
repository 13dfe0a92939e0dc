export { NOTICE_SENT } from './deliver.js';
export { registerDevice } from './devices.js';
