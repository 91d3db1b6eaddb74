import { EventEmitter } from 'node:events';

import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { nativeSpeech } from './speech';

const mockEvents = new EventEmitter();

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fr-FR' }, { languageTag: 'en-AU' }],
}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener(name: string, handler: () => void) {
      mockEvents.on(name, handler);
      return { remove: () => mockEvents.off(name, handler) };
    },
    abort: jest.fn(),
    getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'playback' }),
    getSupportedLocales: jest.fn(),
    setCategoryIOS: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    supportsOnDeviceRecognition: () => true,
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);

async function startSession(installedLocales = ['en-AU', 'en-GB', 'fr-FR']) {
  recognizer.getSupportedLocales.mockResolvedValue({ locales: ['en-AU'], installedLocales });
  const listener = { onTranscript: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const session = nativeSpeech.startRecognition(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { session, ...listener };
}

function emitResult(transcript: string, isFinal: boolean) {
  mockEvents.emit('result', { isFinal, results: [{ transcript }] });
}

function expectStartOptions(options: object) {
  expect(recognizer.start).toHaveBeenLastCalledWith(expect.objectContaining(options));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
});

describe('locale', () => {
  it("is the user's English locale, on the device", async () => {
    await startSession();

    expectStartOptions({ lang: 'en-AU', requiresOnDeviceRecognition: true });
  });

  it('is another English locale if only that one is installed', async () => {
    await startSession(['en-US']);

    expectStartOptions({ lang: 'en-US', requiresOnDeviceRecognition: true });
  });

  it("uses the system's service when no English locale is installed", async () => {
    await startSession(['fr-FR']);

    expectStartOptions({ lang: 'en-AU', requiresOnDeviceRecognition: false });
  });

  it("uses the system's service when the on-device model turns out to be missing", async () => {
    await startSession();

    mockEvents.emit('error', { error: 'service-not-allowed' });
    mockEvents.emit('end');

    expectStartOptions({ requiresOnDeviceRecognition: false });
  });
});

describe('session', () => {
  it('appends each result to the final ones before it', async () => {
    const { onTranscript } = await startSession();

    emitResult('toe', false);
    emitResult('toast', true);
    emitResult(' and tea', false);

    expect(onTranscript.mock.calls.flat()).toEqual(['toe', 'toast', 'toast and tea']);
  });

  it('reports the volume from 0 to 1', async () => {
    const { onLevel } = await startSession();

    for (const value of [-2, 5, 12]) mockEvents.emit('volumechange', { value });

    expect(onLevel.mock.calls.flat()).toEqual([0, 0.5, 1]);
  });

  it.each([
    ['no-speech', null],
    ['network', 'network'],
    ['interrupted', 'interrupted'],
    ['service-not-allowed', 'unavailable'],
  ])('keeps the transcript and maps the error %s to %s', async (error, expectedFailure) => {
    const { onEnd } = await startSession([]);

    emitResult('toast', false);
    mockEvents.emit('error', { error });
    mockEvents.emit('end');

    expect(onEnd.mock.calls).toEqual([['toast', expectedFailure]]);
  });

  it('defers stop() until the recogniser has started', async () => {
    const { session } = await startSession();

    session.stop();
    expect(recognizer.stop).not.toHaveBeenCalled();
    mockEvents.emit('start');

    expect(recognizer.stop).toHaveBeenCalledTimes(1);
  });

  it('ends after a timeout when stop() gets no end event', async () => {
    const { session, onEnd } = await startSession();
    emitResult('toast', false);

    session.stop();
    jest.runAllTimers();

    expect(onEnd.mock.calls).toEqual([['toast', null]]);
  });

  it('aborts without calling onEnd when it is cancelled', async () => {
    const { session, onEnd } = await startSession();

    session.cancel();
    mockEvents.emit('end');

    expect(recognizer.abort).toHaveBeenCalled();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it('restores the iOS audio category at its end', async () => {
    await startSession();

    mockEvents.emit('end');

    expect(recognizer.setCategoryIOS).toHaveBeenCalledWith({ category: 'playback' });
  });
});
