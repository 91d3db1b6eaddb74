import { EventEmitter } from 'node:events';

import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { nativeAudio } from './audio';

const SOURCE = { uri: 'https://api.test/media/key', headers: { Authorization: 'Bearer token' } };
const TRACK = { source: SOURCE, title: 'Before a meal', startSec: 0 };

const mockEvents = new EventEmitter();
const mockPlayer = {
  addListener(name: string, handler: () => void) {
    mockEvents.on(name, handler);
    return { remove: () => mockEvents.off(name, handler) };
  },
  clearLockScreenControls: jest.fn(),
  pause: jest.fn(),
  play: jest.fn(),
  release: jest.fn(),
  remove: jest.fn(),
  seekTo: jest.fn(),
  setActiveForLockScreen: jest.fn(),
};

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function startPlayback(startSec = 0) {
  const onStatus = jest.fn();
  const playback = nativeAudio.startPlayback({ ...TRACK, startSec }, onStatus);
  await flushPromises();
  return { playback, onStatus };
}

function emitStatus(changes: Partial<AudioStatus> = {}) {
  const status = { isLoaded: true, playing: true, isBuffering: false, currentTime: 5, error: null };
  mockEvents.emit('playbackStatusUpdate', { ...status, ...changes });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEvents.removeAllListeners();
});

describe('nativeAudio', () => {
  it('acceptance 11: sets the background audio mode and lock-screen controls, then plays', async () => {
    await startPlayback();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, {
      title: 'Before a meal',
      artist: 'Lovage',
    });
    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });

  it('does not play until the audio mode is set', async () => {
    jest.mocked(setAudioModeAsync).mockReturnValueOnce(new Promise(() => undefined));

    await startPlayback();

    expect(mockPlayer.play).not.toHaveBeenCalled();
  });

  it('passes the headers of a remote source to the player', async () => {
    await startPlayback();

    expect(createAudioPlayer).toHaveBeenCalledWith(SOURCE, expect.anything());
  });

  it('registers for the lock screen only once', async () => {
    const { playback } = await startPlayback();

    playback.pause();
    playback.play();
    await flushPromises();

    expect(mockPlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['playback', {}, 'playing'],
    ['an interruption', { playing: false }, 'paused'],
    ['a stall on iOS', { playing: false, isBuffering: true }, 'buffering'],
    ['a stall on Android', { isLoaded: false, isBuffering: true }, 'buffering'],
    ['the end of the track', { playing: false, didJustFinish: true }, 'ended'],
    ['a source error', { playing: false, error: 'Source error' }, 'failed'],
  ])('reports %s', async (_description, status, expectedState) => {
    const { onStatus } = await startPlayback();
    emitStatus();

    emitStatus(status);

    expect(onStatus).toHaveBeenLastCalledWith({ state: expectedState, positionSec: 5 });
  });

  it('stays paused while a seek buffers', async () => {
    const { playback, onStatus } = await startPlayback();
    playback.pause();

    emitStatus({ playing: false, isBuffering: true });

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'paused', positionSec: 5 });
  });

  it('reports a resume from the lock screen', async () => {
    const { playback, onStatus } = await startPlayback();
    playback.pause();

    emitStatus();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'playing', positionSec: 5 });
  });

  it('seeks to startSec only once the source is loaded', async () => {
    await startPlayback(60);
    emitStatus({ isLoaded: false, isBuffering: true });
    expect(mockPlayer.seekTo).not.toHaveBeenCalled();

    emitStatus();

    expect(mockPlayer.seekTo).toHaveBeenCalledWith(60, 0, 0);
  });

  it('reports the seek target until the seek completes', async () => {
    const { playback, onStatus } = await startPlayback();
    emitStatus();

    playback.seekTo(90);
    emitStatus({ currentTime: 6 });
    await flushPromises();
    emitStatus({ currentTime: 91 });

    expect(onStatus.mock.calls.map(([status]) => status.positionSec)).toEqual([5, 90, 90, 91]);
  });

  it('fails when the system refuses the audio session', async () => {
    mockPlayer.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });

    const { onStatus } = await startPlayback();

    expect(onStatus).toHaveBeenLastCalledWith({ state: 'failed', positionSec: 0 });
  });

  it('clears the lock screen and releases the player once at the end of the track', async () => {
    const { playback } = await startPlayback();

    emitStatus({ didJustFinish: true });
    expect(mockPlayer.clearLockScreenControls).toHaveBeenCalled();

    playback.release();
    expect(mockPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('plays a source that loads before the audio mode is set', async () => {
    nativeAudio.startPlayback(TRACK, jest.fn());

    emitStatus({ playing: false });
    await flushPromises();

    expect(mockPlayer.play).toHaveBeenCalled();
  });

  it.each(['pause', 'release'] as const)(
    'does not play after a %s during start-up',
    async (name) => {
      nativeAudio.startPlayback(TRACK, jest.fn())[name]();
      await flushPromises();

      expect(mockPlayer.play).not.toHaveBeenCalled();
    },
  );
});
