import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Support]: () => require('./SupportScreen').SupportScreen,
  [Routes.NewTicket]: () => require('./NewTicketScreen').NewTicketScreen,
  [Routes.Ticket]: () => require('./TicketScreen').TicketScreen,
};
