import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import type { SpeechFailure, SpeechSession } from '@/services/speech';
import { formatLocalTimestamp } from '@/time/localDate';

export const MAX_DURATION_SECONDS = 60;
const LEVEL_COUNT = 24;

/** Why a recording ended before the user ended it. */
export type StopReason = SpeechFailure | 'timeLimit';

export interface Recording {
  transcript: string;
  /** Has the device's UTC offset, in which the server reads spoken times. */
  recordedAt: string;
  stopReason: StopReason | null;
}

interface RecorderState {
  status: 'idle' | 'recording' | 'stopping';
  transcript: string;
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  elapsedSeconds: number;
}

const IDLE_STATE: RecorderState = {
  status: 'idle',
  transcript: '',
  levels: Array.from({ length: LEVEL_COUNT }, () => 0),
  elapsedSeconds: 0,
};

/** Records until `stopRecording`, the time limit or a move to the background. */
export function useRecorder(onEnd: (recording: Recording) => void) {
  const { speech } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const sessionRef = useRef<SpeechSession | null>(null);
  const stopReasonRef = useRef<StopReason | null>(null);

  function startRecording() {
    if (sessionRef.current) return;
    stopReasonRef.current = null;
    setState({ ...IDLE_STATE, status: 'recording' });
    sessionRef.current = speech.startRecognition({
      onTranscript: (transcript) => setState((current) => ({ ...current, transcript })),
      onLevel: (level) =>
        setState((current) => ({ ...current, levels: [...current.levels.slice(1), level] })),
      onEnd(transcript, failure) {
        sessionRef.current = null;
        setState({ ...IDLE_STATE, transcript });
        const stopReason = stopReasonRef.current ?? failure;
        onEnd({ transcript, recordedAt: formatLocalTimestamp(new Date()), stopReason });
      },
    });
  }

  function stopRecording(stopReason: StopReason | null = null) {
    if (!sessionRef.current) return;
    stopReasonRef.current = stopReason;
    setState((current) => ({ ...current, status: 'stopping' }));
    sessionRef.current.stop();
  }

  const stopEarly = useEffectEvent(stopRecording);
  const isRecording = state.status === 'recording';
  useEffect(() => {
    if (!isRecording) return;
    const clockTimer = setInterval(
      () => setState((current) => ({ ...current, elapsedSeconds: current.elapsedSeconds + 1 })),
      1000,
    );
    const limitTimer = setTimeout(() => stopEarly('timeLimit'), MAX_DURATION_SECONDS * 1000);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopEarly('interrupted');
    });
    return () => {
      clearInterval(clockTimer);
      clearTimeout(limitTimer);
      subscription.remove();
    };
  }, [isRecording]);

  useEffect(() => () => sessionRef.current?.cancel(), []);

  return { ...state, startRecording, stopRecording };
}
