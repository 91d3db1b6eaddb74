import { readFileSync } from 'node:fs';

import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { http, HttpResponse } from 'msw';

import { closeDialog } from '@/design-system';

import { fakeAudio } from '../../../dev/fakes/fakeAudio';
import {
  API_URL,
  type AppOptions,
  mockServer,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import { buildSession } from '../../../dev/testing/meditations';

const SESSION = buildSession();
const TONE_SESSION = buildSession({
  id: 'even-breathing',
  title: 'Even breathing',
  audioKey: 'even-breathing-audio',
  isNarrated: false,
  transcript: [],
});
const AUDIO_URL = `${API_URL}/media/${SESSION.audioKey}`;
const AUDIO_BYTES = readFileSync('server/src/lovage/content/meditations/audio/before-a-meal.m4a');

const startPlayback = jest.spyOn(fakeAudio, 'startPlayback');
// With a constant `Date.now`, fakeAudio's position changes only on a seek.
jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());

function renderPlayer(options?: AppOptions) {
  return renderApp({
    path: `/meditations/${SESSION.id}`,
    isSubscriber: true,
    handlers: [
      http.get(`${API_URL}/meditations`, () =>
        HttpResponse.json({ items: [SESSION, TONE_SESSION] }),
      ),
      http.get(AUDIO_URL, () => new HttpResponse(AUDIO_BYTES)),
    ],
    ...options,
  });
}

async function playSession() {
  await pressControl('Play');
  await screen.findByText('Breathe naturally');
}

async function downloadSession() {
  await pressControl('Download Before a meal');
  await screen.findByText('Downloaded');
}

function spyOnRelease() {
  return jest.spyOn(startPlayback.mock.results.at(-1)?.value, 'release');
}

describe('the player', () => {
  it('shows the paywall to a free user', async () => {
    await renderPlayer({ isSubscriber: false });

    expect(await screen.findByText('Gut-directed sessions that play offline too.')).toBeVisible();
  });

  it('says that the voice is synthesised', async () => {
    await renderPlayer();

    expect(await screen.findByText('3 min · Synthesised voice')).toBeVisible();
  });

  it("streams with the user's token", async () => {
    await renderPlayer();

    await playSession();

    expect(startPlayback.mock.lastCall?.[0].source).toEqual({
      uri: AUDIO_URL,
      headers: { Authorization: 'Bearer test-token' },
    });
  });

  it('seeks 15 seconds for a screen reader increment', async () => {
    await renderPlayer();

    await fireEventAsync(await screen.findByLabelText('Position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    await screen.findByText('Breathe naturally');
    expect(startPlayback.mock.lastCall?.[0].startSec).toBe(15);
  });

  it('selects the transcript paragraph that it seeks to', async () => {
    await renderPlayer();
    await playSession();
    await pressControl('Transcript');

    await pressControl(/Look at the food/);

    expect(screen.getByRole('button', { name: /Look at the food/ })).toBeSelected();
  });

  it('offers no transcript for a session of tones', async () => {
    await renderPlayer({ path: `/meditations/${TONE_SESSION.id}` });

    await screen.findByText('3 min · No voice');

    expect(screen.queryByText('Transcript')).toBeNull();
  });

  it('plays on a retry after a failure', async () => {
    await renderPlayer();
    mockServer.use(http.get(AUDIO_URL, () => HttpResponse.error(), { once: true }));
    await pressControl('Play');
    await screen.findByText("This session didn't play");

    await playSession();

    expect(screen.queryByText("This session didn't play")).toBeNull();
  });

  it('links to the list from an unknown id', async () => {
    await renderPlayer({ path: '/meditations/unknown' });

    await pressControl('See all meditations');

    expect(await screen.findByText('Even breathing')).toBeVisible();
  });
});

describe('downloads', () => {
  it('shows the progress', async () => {
    const { services } = await renderPlayer();
    jest.spyOn(services.files, 'downloadFile').mockImplementation((_url, _path, { onProgress }) => {
      onProgress?.(0.4);
      return new Promise(() => undefined);
    });

    await pressControl('Download Before a meal');

    expect(await screen.findByText('Downloading 40%')).toBeVisible();
  });

  it('shows no error for a cancelled download', async () => {
    await renderPlayer();
    mockServer.use(http.get(AUDIO_URL, () => new Promise<never>(() => undefined)));
    await pressControl('Download Before a meal');

    await pressControl('Cancel download of Before a meal');

    await screen.findByText('Download');
    expect(screen.queryByText(/^Couldn't download/)).toBeNull();
  });

  it('reports a failed download', async () => {
    await renderPlayer();
    mockServer.use(http.get(AUDIO_URL, () => HttpResponse.error()));

    await pressControl('Download Before a meal');

    expect(await screen.findByText(/^Couldn't download/)).toBeOnTheScreen();
  });

  it('moves a playing session to its file when the download completes', async () => {
    await renderPlayer();
    await playSession();

    await downloadSession();

    await waitFor(() => expect(startPlayback.mock.lastCall?.[0].source.headers).toBeUndefined());
  });

  it('needs a connection again after the download is removed', async () => {
    const app = await renderPlayer();
    await downloadSession();
    await pressControl('Remove download of Before a meal');
    await pressControl('Remove');

    await app.changeSettings({ isOnline: false });
    app.restartApp();

    expect(await screen.findByText(/^This session isn't downloaded/)).toBeVisible();
  });
});

describe('the mini player', () => {
  async function playAndOpenSettings() {
    await renderPlayer();
    await playSession();
    await act(async () => router.push('/settings'));
  }

  it('is paused by Voice Log', async () => {
    await playAndOpenSettings();
    const pause = jest.spyOn(startPlayback.mock.results.at(-1)?.value, 'pause');
    await act(async () => router.replace('/'));

    await pressControl('Voice');

    expect(pause).toHaveBeenCalled();
  });

  it("is hidden on the session's own screen", async () => {
    await playAndOpenSettings();

    await pressControl('Open Before a meal');

    expect(screen.queryByLabelText('Stop Before a meal')).toBeNull();
  });

  it('releases the playback when it is closed', async () => {
    await playAndOpenSettings();
    const release = spyOnRelease();

    await pressControl('Stop Before a meal');

    expect(release).toHaveBeenCalled();
  });

  it('releases the playback on sign-out', async () => {
    await playAndOpenSettings();
    const release = spyOnRelease();

    await pressControl('Sign out');
    await act(async () => closeDialog(true));

    await waitFor(() => expect(release).toHaveBeenCalled());
  });
});
