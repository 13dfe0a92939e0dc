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
  deletion: {
    obstacles: {
      claimOpen: ({ db }, userId) => db.one`
        select id from tickets where user_id = ${userId} and status = 'open' and claim is not null limit 1`,
    },
    erases: ['tickets'],
  },
};
