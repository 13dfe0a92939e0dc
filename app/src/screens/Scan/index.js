import { ScanScreen } from './ScanScreen';

export const screens = { Scan: ScanScreen };
