import * as Routes from '../constants/routes.js';
import { Disc } from './Disc';
import { Drawing } from './Drawing';
import { Icon } from './Icon';

const SIZE = 44;
const DRAWINGS = {
  [Routes.Recharge]: 'phone',
  [Routes.Bills]: 'bulb',
  [Routes.FlightSearch]: 'plane',
};

/** A service with no drawing of its own shows its purpose's icon. */
export function ServicePicture({ route, icon }) {
  return DRAWINGS[route] ? (
    <Drawing name={DRAWINGS[route]} size={SIZE} />
  ) : (
    <Disc size={SIZE} color="well">
      <Icon name={icon} />
    </Disc>
  );
}
