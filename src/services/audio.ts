import {
  type AudioMode,
  type AudioPlayer,
  type AudioPlayerOptions,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

export interface AudioTrack {
  source: { uri: string; headers?: Record<string, string> };
  /** Shown on the lock screen. */
  title: string;
  startSec: number;
}

export interface PlaybackStatus {
  /** After `ended` or `failed`, the playback has released itself. */
  state: 'buffering' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
}

export interface Playback {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Stops the audio and the status reports, and removes the lock-screen controls. */
  release(): void;
}

export interface AudioService {
  /**
   * Plays `track`, also in the background. The initial state is `buffering`. `onStatus` receives
   * every later change, including those made by the lock screen or by a phone call.
   */
  startPlayback(track: AudioTrack, onStatus: (status: PlaybackStatus) => void): Playback;
}

const PLAYER_OPTIONS: AudioPlayerOptions = {
  updateInterval: 250,
  // Otherwise iOS deactivates the session 100 ms after a pause, even while the next track buffers.
  keepAudioSessionActive: true,
};
// Lock-screen controls require `doNotMix`.
const AUDIO_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
};

class NativePlayback implements Playback {
  private readonly player: AudioPlayer;
  private readonly subscription: { remove(): void };
  private status: PlaybackStatus;
  /** The target of an unfinished seek, which is reported instead of the player's stale position. */
  private seekTargetSec: number | null;
  /** True from a request to play until the player receives it, or until a pause cancels it. */
  private isStartPending = false;
  private isLoaded = false;
  private isOnLockScreen = false;
  private isReleased = false;

  constructor(
    private readonly track: AudioTrack,
    private readonly onStatus: (status: PlaybackStatus) => void,
  ) {
    this.status = { state: 'buffering', positionSec: track.startSec };
    this.seekTargetSec = track.startSec > 0 ? track.startSec : null;
    this.player = createAudioPlayer(track.source, PLAYER_OPTIONS);
    this.subscription = this.player.addListener('playbackStatusUpdate', (status) =>
      this.handleStatus(status),
    );
    void this.startPlayer();
  }

  play(): void {
    this.reportStatus({ state: this.isLoaded ? 'playing' : 'buffering' });
    void this.startPlayer();
  }

  pause(): void {
    this.isStartPending = false;
    this.player.pause();
    this.reportStatus({ state: 'paused' });
  }

  seekTo(positionSec: number): void {
    this.seekTargetSec = positionSec;
    this.reportStatus({ positionSec });
    if (this.isLoaded) void this.seekPlayer(positionSec);
  }

  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    this.subscription.remove();
    // Pausing gives up Android's audio focus, which `release` alone does not.
    this.player.pause();
    this.player.clearLockScreenControls();
    this.player.remove();
    this.player.release();
  }

  private async startPlayer(): Promise<void> {
    this.isStartPending = true;
    try {
      // Set on every start, since speech recognition also changes the iOS audio category.
      await setAudioModeAsync(AUDIO_MODE);
      if (this.isReleased || !this.isStartPending) return;
      this.isStartPending = false;
      if (!this.isOnLockScreen) {
        // This also starts the foreground service, without which Android stops background audio.
        // No skip buttons: iOS keeps the handlers of earlier players, which would multiply a skip.
        this.player.setActiveForLockScreen(true, { title: this.track.title, artist: 'Lovage' });
        this.isOnLockScreen = true;
      }
      this.player.play();
    } catch {
      // iOS refuses the audio session during a phone call.
      this.finishPlayback('failed');
    }
  }

  private async seekPlayer(positionSec: number): Promise<void> {
    try {
      // The iOS tolerances default to infinity.
      await this.player.seekTo(positionSec, 0, 0);
      if (this.seekTargetSec === positionSec) this.seekTargetSec = null;
    } catch {
      this.finishPlayback('failed');
    }
  }

  private handleStatus(status: AudioStatus): void {
    if (status.error) return this.finishPlayback('failed');
    if (status.didJustFinish) return this.finishPlayback('ended');
    if (!this.isLoaded && status.isLoaded) {
      this.isLoaded = true;
      if (this.seekTargetSec !== null) void this.seekPlayer(this.seekTargetSec);
    }
    if (!this.isLoaded) return;
    const positionSec = this.seekTargetSec ?? status.currentTime;
    this.reportStatus({ state: this.resolveState(status), positionSec });
  }

  private resolveState({ isBuffering, playing }: AudioStatus): PlaybackStatus['state'] {
    if (this.isStartPending) return this.status.state;
    // Both platforms also set `isBuffering` after a seek while paused.
    if (isBuffering) return this.status.state === 'paused' ? 'paused' : 'buffering';
    return playing ? 'playing' : 'paused';
  }

  private finishPlayback(state: 'ended' | 'failed'): void {
    if (this.isReleased) return;
    this.release();
    this.reportStatus({ state });
  }

  private reportStatus(changes: Partial<PlaybackStatus>): void {
    this.status = { ...this.status, ...changes };
    this.onStatus(this.status);
  }
}

export const nativeAudio: AudioService = {
  startPlayback: (track, onStatus) => new NativePlayback(track, onStatus),
};
