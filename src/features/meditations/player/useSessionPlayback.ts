import type { MeditationSession } from '@/api';
import { type Action, type IconName, playSelectionHaptic } from '@/design-system';
import type { PlaybackStatus } from '@/services/audio';

import { usePlayer } from '../MeditationsProvider';
import { isPlayingOrBuffering } from './playerStore';

/** Every session but the current one is `idle`, at position 0. */
type SessionState = PlaybackStatus['state'] | 'idle';

export const STATE_LABELS: Record<Exclude<SessionState, 'playing'>, string> = {
  idle: 'Ready when you are',
  buffering: 'Loading…',
  paused: 'Paused',
  ended: 'Finished',
  failed: "Couldn't play",
};

export function useSessionState({ id }: MeditationSession): SessionState {
  return usePlayer((player) => (player.session?.id === id ? player.state : 'idle'));
}

export function useSessionPosition({ id }: MeditationSession): number {
  return usePlayer((player) => (player.session?.id === id ? player.positionSec : 0));
}

/** Returns the action that plays or pauses `session`, according to its state. */
export function usePlayAction(session: MeditationSession): Action & { icon: IconName } {
  const canPause = isPlayingOrBuffering(useSessionState(session));
  const playSession = usePlayer((player) => player.playSession);
  const pausePlayback = usePlayer((player) => player.pausePlayback);
  return {
    icon: canPause ? 'pause' : 'play-arrow',
    label: canPause ? 'Pause' : 'Play',
    onPress() {
      playSelectionHaptic();
      if (canPause) pausePlayback();
      else playSession(session);
    },
  };
}
