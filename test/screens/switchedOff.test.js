import { screen } from '@testing-library/react-native';
import { ServiceTiles } from '../../app/src/screens/Pay/ServiceTiles';
import { purposes as bills } from '../../app/src/screens/Bills/purpose';
import { purposes as flights } from '../../app/src/screens/Flights/purpose';
import { purposes as recharge } from '../../app/src/screens/Recharge/purpose';
import { describePurposes } from '../../app/src/utils/purposes';
import { renderScreen } from './support/render';
import { serve } from './support/server';

test('the Pay tab offers only the services that the server runs', async () => {
  [bills, flights, recharge].forEach(describePurposes);
  serve({ 'GET /health': { features: ['recharge'] } });
  await renderScreen(ServiceTiles, {
    leadsTo: ['SendMoney', 'Scan', 'Recharge', 'Bills', 'FlightSearch'],
  });

  expect(await screen.findByText('Recharge')).toBeOnTheScreen();
  expect(screen.queryByText('Bills')).toBeNull();
  expect(screen.queryByText('Flights')).toBeNull();
});
