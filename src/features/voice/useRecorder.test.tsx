import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { type Services, ServicesContext } from '@/services';

import { useRecorder } from './useRecorder';
import { createFakeSettings } from '../../../dev/fakes/fakeSettings';
import { createFakeSpeech } from '../../../dev/fakes/fakeSpeech';

function startRecorder() {
  const speech = createFakeSpeech(createFakeSettings({ speechTranscript: 'toast and tea' }));
  const startRecognition = jest.spyOn(speech, 'startRecognition');
  const onEnd = jest.fn();
  const hook = renderHook(() => useRecorder(onEnd), {
    wrapper: ({ children }) => (
      <ServicesContext value={{ speech } as Services}>{children}</ServicesContext>
    ),
  });
  act(() => hook.result.current.startRecording());
  return { ...hook, onEnd, session: startRecognition.mock.results[0]?.value };
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());

it('is still recording just before 60 seconds', () => {
  const { result } = startRecorder();

  advanceTime(59_999);

  expect(result.current).toMatchObject({ status: 'recording', elapsedSeconds: 59 });
});

it('ends at 60 seconds with the transcript so far', () => {
  const { onEnd } = startRecorder();

  advanceTime(60_000);

  expect(onEnd.mock.calls).toMatchObject([
    [{ transcript: 'toast and tea', stopReason: 'timeLimit' }],
  ]);
});

it('ignores a release after the time limit', () => {
  const { result, onEnd } = startRecorder();
  advanceTime(60_000);

  act(() => result.current.stopRecording());

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it('ends when the app moves to the background', () => {
  const { onEnd } = startRecorder();
  const onAppStateChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  act(() => onAppStateChange?.('background'));

  expect(onEnd.mock.calls).toMatchObject([[{ stopReason: 'interrupted' }]]);
});

it('cancels the session when it unmounts', () => {
  const { unmount, session } = startRecorder();
  const cancelSession = jest.spyOn(session, 'cancel');

  unmount();

  expect(cancelSession).toHaveBeenCalled();
});
