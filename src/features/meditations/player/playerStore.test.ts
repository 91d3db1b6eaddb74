import type { AudioService, PlaybackStatus } from '@/services/audio';

import { createPlayerStore } from './playerStore';
import { buildSession } from '../../../../dev/testing/meditations';

const SESSION = buildSession();
const OTHER_SESSION = buildSession({ id: 'other', title: 'Other' });

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

function createPlayer() {
  const playback = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), release: jest.fn() };
  const startPlayback = jest.fn((..._args: Parameters<AudioService['startPlayback']>) => playback);
  const store = createPlayerStore({ startPlayback }, async ({ id }) => ({ uri: id }));
  return {
    store,
    player: store.getState(),
    playback,
    emitStatus: (status: PlaybackStatus) => startPlayback.mock.lastCall?.[1](status),
    async listStartedTracks() {
      await flushPromises();
      return startPlayback.mock.calls.map(([track]) => track);
    },
  };
}

async function createPlayerWithStatus(status: PlaybackStatus) {
  const context = createPlayer();
  context.player.playSession(SESSION);
  await flushPromises();
  context.emitStatus(status);
  return context;
}

describe('createPlayerStore', () => {
  it('starts only the last of two sessions requested together', async () => {
    const { player, listStartedTracks } = createPlayer();

    player.playSession(SESSION);
    player.playSession(OTHER_SESSION);

    expect(await listStartedTracks()).toMatchObject([{ title: 'Other' }]);
  });

  it.each(['pausePlayback', 'stopPlayback'] as const)('%s cancels a pending load', async (name) => {
    const { player, listStartedTracks } = createPlayer();

    player.playSession(SESSION);
    player[name]();

    expect(await listStartedTracks()).toEqual([]);
  });

  it('releases the current playback when another session starts', async () => {
    const { player, playback } = await createPlayerWithStatus({ state: 'playing', positionSec: 9 });

    player.playSession(OTHER_SESSION);

    expect(playback.release).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['failed', 42],
    ['ended', 0],
  ] as const)('plays a session that %s at 42 s from %d s', async (state, startSec) => {
    const { player, listStartedTracks } = await createPlayerWithStatus({ state, positionSec: 42 });

    player.playSession(SESSION);

    expect(await listStartedTracks()).toMatchObject([{ startSec: 0 }, { startSec }]);
  });

  it.each([
    [-15, 0],
    [195, 180],
  ])('clamps a seek to %d s to %d s', async (requestedSec, expectedSec) => {
    const { player, playback } = await createPlayerWithStatus({ state: 'playing', positionSec: 9 });

    player.seekSession(SESSION, requestedSec);

    expect(playback.seekTo).toHaveBeenCalledWith(expectedSec);
  });

  it('reloads a playing session at its position', async () => {
    const context = await createPlayerWithStatus({ state: 'playing', positionSec: 42 });

    context.player.reloadSession(SESSION);

    expect(await context.listStartedTracks()).toMatchObject([{ startSec: 0 }, { startSec: 42 }]);
  });

  it('keeps a paused session paused through a reload and a seek', async () => {
    const { player, store } = await createPlayerWithStatus({ state: 'paused', positionSec: 42 });

    player.reloadSession(SESSION);
    player.seekSession(SESSION, 57);

    expect(store.getState()).toMatchObject({ state: 'paused', positionSec: 57 });
  });
});
