import { screen } from '@testing-library/react-native';
import { ServiceTiles } from '../../app/src/screens/Pay/ServiceTiles';
import { renderScreen } from './support/render';
import { serve } from './support/server';

test('the Pay tab offers only the services that the server runs', async () => {
  serve({ 'GET /health': { features: ['recharge'] } });
  await renderScreen(ServiceTiles, {
    leadsTo: ['SendMoney', 'Scan', 'Recharge', 'Bills', 'FlightSearch'],
  });

  expect(await screen.findByText('Recharge')).toBeOnTheScreen();
  expect(screen.queryByText('Bills')).toBeNull();
  expect(screen.queryByText('Flights')).toBeNull();
});
