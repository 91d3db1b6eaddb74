import type { SpeechService } from '@/services/speech';

import { createFakePermission, type FakeSettingsStore } from './fakeSettings';

const TICK_INTERVAL_MS = 100;
const TICKS_PER_WORD = 2;

/** Reveals `speechTranscript` word by word, and ends with all of it and `speechFailure`. */
export function createFakeSpeech(settings: FakeSettingsStore): SpeechService {
  return {
    ...createFakePermission(settings, 'microphonePermission'),
    startRecognition(listener) {
      const { speechTranscript, speechFailure } = settings.getState();
      const words = speechTranscript.split(' ');
      let tickCount = 0;
      const timer = setInterval(() => {
        tickCount += 1;
        const wordCount = Math.ceil(tickCount / TICKS_PER_WORD);
        listener.onLevel(speechTranscript ? Math.random() : 0);
        listener.onTranscript(words.slice(0, wordCount).join(' '));
        if (speechFailure && wordCount >= words.length) endSession();
      }, TICK_INTERVAL_MS);

      function endSession() {
        clearInterval(timer);
        listener.onEnd(speechTranscript, speechFailure);
      }
      return { stop: endSession, cancel: () => clearInterval(timer) };
    },
  };
}
