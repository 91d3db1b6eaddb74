import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name`, and presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited, since it may be waiting for an answer to a dialog.
  await act(async () => void fireEvent.press(control));
}

/** Waits for the field with `label`, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
