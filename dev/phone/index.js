import { registerApp } from '../../app/App';
import { standInServices } from './services/index.js';

// `npm start` on its usual ports. Android reaches them through `adb reverse`.
const urls = {
  apiUrl: 'http://localhost:4000',
  controlsUrl: 'http://localhost:4001',
};

registerApp({ apiUrl: urls.apiUrl, ...standInServices(urls) });
