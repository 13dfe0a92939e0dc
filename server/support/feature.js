import { routes } from './routes.js';

export default {
  routes,
  notices: {
    ticketAnswered: {
      en: ['Potli support replied', '{reply}'],
      hi: ['पोटली सहायता का जवाब आया', '{reply}'],
    },
  },
  mailedNotices: ['ticketAnswered'],
};
