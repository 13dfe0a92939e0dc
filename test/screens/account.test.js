import { screen, userEvent } from '@testing-library/react-native';
import { AccountScreen } from '../../app/src/screens/Account/AccountScreen';
import { currentRoute, renderScreen } from './support/render';
import { serve } from './support/server';

test('links only to the features that are on', async () => {
  serve({ 'GET /health': { features: ['flights', 'passkeys'] } });
  await renderScreen(AccountScreen, {
    leadsTo: ['Orders', 'Trips', 'Membership'],
  });

  expect(await screen.findByText('Trips')).toBeOnTheScreen();
  expect(screen.queryByText('Membership')).toBeNull();

  await userEvent.press(screen.getByRole('button', { name: /Your orders/ }));
  expect(currentRoute().name).toBe('Orders');
});
