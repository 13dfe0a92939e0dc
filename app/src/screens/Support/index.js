import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';
import { TicketScreen } from './TicketScreen';

export const screens = {
  Support: SupportScreen,
  NewTicket: NewTicketScreen,
  Ticket: TicketScreen,
};
