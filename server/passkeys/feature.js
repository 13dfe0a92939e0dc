import { HOUR_S } from '../../rules/time.js';
import { forgetExpiredChallenges } from './challenges.js';
import { settings } from './relyingParty.js';
import { routes } from './routes.js';

export default {
  settings,
  routes,
  jobs: { 'passkeys.tidy': forgetExpiredChallenges },
  schedules: { 'passkeys.tidy': HOUR_S },
  notices: {
    passkeyAdded: {
      en: [
        'A passkey was added',
        'It can sign in to your Potli account. If this wasn’t you, remove it under Account, then Passkeys.',
      ],
      hi: [
        'एक पासकी जोड़ी गई',
        'इससे आपके पोटली खाते में साइन इन हो सकता है। अगर यह आपने नहीं किया, तो खाता में पासकी खोलकर इसे हटा दें।',
      ],
    },
  },
  mailedNotices: ['passkeyAdded'],
  deletion: { erases: ['passkeys'] },
};
