import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, StyleSheet, TextInput } from 'react-native';

import { closeDialog, confirmDiscard } from './Dialog';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
import { SheetLayer, SheetProvider } from './SheetLayer';
import { Text } from './Text';
import { showToast, ToastHost } from './Toast';

jest.mock('./Icon');
jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

const KEYBOARD_HEIGHT = 300;

function openKeyboard() {
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: KEYBOARD_HEIGHT } }),
  );
}

afterEach(() => {
  act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  jest.clearAllMocks();
});

describe('a screen that is 400 points high above the keyboard', () => {
  function renderWithFocusedField(fieldTop) {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_container, onSuccess) => onSuccess(0, fieldTop, 320, 50),
    });
    ScrollView.prototype.getNativeScrollRef.mockReturnValue({});
    render(
      <Screen onBack={null}>
        <Text>Form</Text>
      </Screen>,
    );
    fireEvent(screen.getByText('Form'), 'layout', { nativeEvent: { layout: { height: 400 } } });
  }

  it('scrolls to a focused field that the keyboard covers', () => {
    renderWithFocusedField(600);

    openKeyboard();

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 282 });
  });

  it('does not scroll for a focused field that is visible', () => {
    renderWithFocusedField(100);

    openKeyboard();

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});

it('shows a toast above the keyboard', () => {
  render(<ToastHost />);
  openKeyboard();

  act(() => showToast('Meal saved'));

  expect(StyleSheet.flatten(screen.root.props.style).bottom).toBeGreaterThan(KEYBOARD_HEIGHT);
});

it('cancels a question that another replaces', async () => {
  const firstAnswer = confirmDiscard();
  void confirmDiscard();

  closeDialog(true);

  expect(await firstAnswer).toBe(false);
});

it('ignores touches on a sheet that is closing', () => {
  render(<SheetLayer sheetId="unmounted" />);

  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

it('hides the screen behind a sheet from TalkBack', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  // The library's mock has no portal, so the sheet is rendered where the portal would put it.
  render(
    <>
      <SheetProvider>
        <Text>Today</Text>
      </SheetProvider>
      <Sheet title="Log a meal" onClose={jest.fn()}>
        <Text>Form</Text>
      </Sheet>
    </>,
  );
  platform.restore();

  expect(screen.toJSON()[0].props['aria-hidden']).toBe(true);
});
