import * as Routes from '../../constants/routes.js';
import { ScanScreen } from './ScanScreen';

export const screens = { [Routes.Scan]: ScanScreen };
