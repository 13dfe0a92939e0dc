import { registerApp } from './App';

registerApp({ apiUrl: process.env.POTLI_API_URL });
