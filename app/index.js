import { registerApp } from './App';

registerApp({ apiUrl: `https://${process.env.POTLI_HOST}` });
