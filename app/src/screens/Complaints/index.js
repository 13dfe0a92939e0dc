import * as Routes from '../../constants/routes.js';
import { ComplaintScreen } from './ComplaintScreen';

export const screens = { [Routes.Complaint]: ComplaintScreen };
