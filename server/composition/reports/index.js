export { FILES } from './monthEnd/files.js';
