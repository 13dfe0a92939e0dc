import * as Routes from '../../constants/routes.js';
import { NewTicketScreen } from './NewTicketScreen';
import { SupportScreen } from './SupportScreen';
import { TicketScreen } from './TicketScreen';

export const screens = {
  [Routes.Support]: SupportScreen,
  [Routes.NewTicket]: NewTicketScreen,
  [Routes.Ticket]: TicketScreen,
};
