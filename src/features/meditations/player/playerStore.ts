import { createStore, type StoreApi } from 'zustand';

import type { MeditationSession } from '@/api';
import type { AudioService, AudioTrack, Playback, PlaybackStatus } from '@/services/audio';

export interface PlayerState extends PlaybackStatus {
  /** The current session, to which `state` and `positionSec` refer. */
  session: MeditationSession | null;
  /** Resumes the current session, or replaces it with another. */
  playSession(session: MeditationSession): void;
  /** Moves within the current session, or starts another at `positionSec`. */
  seekSession(session: MeditationSession, positionSec: number): void;
  /** Moves the current session between its stream and its download, keeping the position. */
  reloadSession(session: MeditationSession): void;
  pausePlayback(): void;
  stopPlayback(): void;
}

export function isPlayingOrBuffering(state: PlaybackStatus['state'] | 'idle'): boolean {
  return state === 'playing' || state === 'buffering';
}

export function createPlayerStore(
  audio: AudioService,
  resolveSource: (session: MeditationSession) => Promise<AudioTrack['source']>,
): StoreApi<PlayerState> {
  let playback: Playback | null = null;
  let loadController: AbortController | null = null;

  function releasePlayback() {
    loadController?.abort();
    playback?.release();
    playback = null;
  }

  return createStore<PlayerState>((set, get) => {
    const isCurrent = (session: MeditationSession) => get().session?.id === session.id;

    function handleStatus({ durationSec }: MeditationSession, status: PlaybackStatus) {
      const { state, positionSec } = status;
      if (state === 'ended' || state === 'failed') playback = null;
      // The encoded file's duration differs slightly from `durationSec`.
      set({
        state,
        positionSec: state === 'ended' ? durationSec : Math.min(positionSec, durationSec),
      });
    }

    async function loadSession(session: MeditationSession, startSec: number) {
      releasePlayback();
      loadController = new AbortController();
      const { signal } = loadController;
      set({ session, state: 'buffering', positionSec: startSec });
      try {
        const track = { source: await resolveSource(session), title: session.title, startSec };
        if (signal.aborted) return;
        playback = audio.startPlayback(track, (status) => handleStatus(session, status));
      } catch {
        if (!signal.aborted) set({ state: 'failed' });
      }
    }

    return {
      session: null,
      state: 'paused',
      positionSec: 0,

      playSession(session) {
        if (!isCurrent(session) || get().state === 'ended') void loadSession(session, 0);
        else if (playback) playback.play();
        else void loadSession(session, get().positionSec);
      },

      seekSession(session, requestedSec) {
        const positionSec = Math.min(Math.max(requestedSec, 0), session.durationSec);
        if (isCurrent(session) && playback) playback.seekTo(positionSec);
        else if (isCurrent(session) && get().state === 'paused') set({ positionSec });
        else void loadSession(session, positionSec);
      },

      reloadSession(session) {
        if (!isCurrent(session)) return;
        if (isPlayingOrBuffering(get().state)) void loadSession(session, get().positionSec);
        else releasePlayback();
      },

      pausePlayback() {
        if (!isPlayingOrBuffering(get().state)) return;
        loadController?.abort();
        playback?.pause();
        set({ state: 'paused' });
      },

      stopPlayback() {
        releasePlayback();
        set({ session: null, state: 'paused', positionSec: 0 });
      },
    };
  });
}
