import { screen } from '@testing-library/react-native/pure';
import { pressButton, setUpApp } from './support/app.js';

const app = setUpApp(() => import('../../dev/phone/index.js'));

test('the dev entry draws the dev panel above the app', async () => {
  app.launch();
  await screen.findByLabelText('E-mail or phone');
  await pressButton('Dev panel');
  expect(await screen.findByText('Airplane mode')).toBeTruthy();
});
