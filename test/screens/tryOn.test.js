import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { TryOnScreen } from '../../app/src/screens/TryOn/TryOnScreen';
import { renderScreen } from './support/render';
import { serve } from './support/server';

jest.mock('../../app/src/device/tryOn', () => {
  require('react-native').NativeModules.TryOnSupport = {
    getConstants: () => ({ hasDepthCamera: true }),
  };
  return jest.requireActual('../../app/src/device/tryOn');
});

const modelUrl = 'https://shop.example/aviator.usdz';

const report = status =>
  fireEvent(screen.UNSAFE_getByType('TryOnView'), 'status', {
    nativeEvent: { status },
  });

test('the screen follows the native view, and starts it afresh after a failure', async () => {
  serve({
    'GET /products/p1': {
      id: 'p1',
      title: 'Aviator sunglasses',
      options: {},
      images: [],
      variants: [],
      tryOnModelUrl: modelUrl,
    },
  });
  await renderScreen(TryOnScreen, { params: { productId: 'p1' } });
  await screen.findByText('Getting it ready…');
  report('searching');
  expect(screen.getByText('Look at the screen')).toBeOnTheScreen();

  report('failed');
  expect(screen.UNSAFE_queryByType('TryOnView')).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.UNSAFE_getByType('TryOnView').props.modelUrl).toBe(modelUrl);
});
