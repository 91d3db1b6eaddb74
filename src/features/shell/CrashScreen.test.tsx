import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { pressControl, renderApp } from '../../../dev/testing';

jest.mock('expo-splash-screen');

function CrashingInput() {
  throw new Error('render failed');
}

it('recovers from a render error with the unsent entries intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const app = await renderApp({ services: { DateTimeInput: CrashingInput } });
  await pressControl('Stress');
  app.changeSettings({ isOnline: false });
  await pressControl('Stress level 4', 'radio');
  await pressControl('Save stress');
  await pressControl('Today');
  await screen.findByText('Something went wrong');

  await pressControl('Try again');

  expect(await screen.findByText('Stress · 4 of 5')).toBeVisible();
});

it('recovers from an error in the root layout', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  hideSplashScreen.mockImplementationOnce(() => {
    throw new Error('hide failed');
  });
  await renderApp({ isSignedIn: false });

  await pressControl('Try again');

  expect(await screen.findByText('Create an account')).toBeVisible();
});
