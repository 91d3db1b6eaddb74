import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing';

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
