import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { getPermissionState, type PermissionService } from './permissions';

export type SpeechFailure = 'interrupted' | 'network' | 'unavailable';

export interface SpeechListener {
  /** Receives everything recognised so far. */
  onTranscript(transcript: string): void;
  /** Receives the input volume, from 0 to 1, about ten times a second. */
  onLevel(level: number): void;
  /** Called once, unless the session is cancelled. `transcript` is empty if nothing was heard. */
  onEnd(transcript: string, failure: SpeechFailure | null): void;
}

export interface SpeechSession {
  /** Stops listening. `onEnd` follows with the final transcript. */
  stop(): void;
  cancel(): void;
}

export interface SpeechService extends PermissionService {
  startRecognition(listener: SpeechListener): SpeechSession;
}

const DEFAULT_LOCALE = 'en-GB';
// Some recognisers send no `end` event after stop() or after an error.
const END_TIMEOUT_MS = 3000;
const MAX_VOLUME = 10;

const OPTIONS: ExpoSpeechRecognitionOptions = {
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  addsPunctuation: true,
  iosTaskHint: 'dictation',
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
};

/** Chooses an English locale, since the server reads English, and prefers an installed one. */
async function chooseLocale(): Promise<{ locale: string; isOnDevice: boolean }> {
  const isEnglish = (locale: string) => locale.startsWith('en-');
  // Android rejects when its recognition service cannot list locales.
  const supported = await recognizer.getSupportedLocales({}).catch(() => null);
  const installedLocales = supported?.installedLocales.filter(isEnglish) ?? [];
  const isOnDevice = installedLocales.length > 0 && recognizer.supportsOnDeviceRecognition();
  const candidates = isOnDevice ? installedLocales : (supported?.locales.filter(isEnglish) ?? []);
  const preferredLocale = [...getLocales().map((entry) => entry.languageTag), DEFAULT_LOCALE].find(
    (locale) => candidates.includes(locale),
  );
  return { locale: preferredLocale ?? candidates[0] ?? DEFAULT_LOCALE, isOnDevice };
}

function classifyError(code: ExpoSpeechRecognitionErrorCode): SpeechFailure | null {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'network':
      return 'network';
    case 'language-not-supported':
    case 'not-allowed':
    case 'service-not-allowed':
      return 'unavailable';
    default:
      return 'interrupted';
  }
}

/** Returns a function that undoes the iOS recording category, which makes playback quiet. */
function saveAudioCategory(): () => void {
  const category = Platform.OS === 'ios' && recognizer.getAudioSessionCategoryAndOptionsIOS();
  return () => {
    try {
      if (category) recognizer.setCategoryIOS(category);
    } catch {
      // iOS can refuse while a phone call owns the audio session.
    }
  };
}

class NativeSpeechSession implements SpeechSession {
  private state: 'starting' | 'listening' | 'ended' = 'starting';
  private isStopRequested = false;
  private isOnDevice = false;
  private locale = DEFAULT_LOCALE;
  private finalText = '';
  private transcript = '';
  private failure: SpeechFailure | null = null;
  private endTimer?: ReturnType<typeof setTimeout>;
  private readonly restoreAudioCategory = saveAudioCategory();
  private readonly subscriptions = [
    recognizer.addListener('start', () => this.handleStart()),
    recognizer.addListener('result', (event) => this.handleResult(event)),
    recognizer.addListener('error', (event) => this.handleError(event.error)),
    recognizer.addListener('end', () => this.handleEnd()),
    recognizer.addListener('volumechange', ({ value }) =>
      this.listener.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1)),
    ),
  ];

  constructor(private readonly listener: SpeechListener) {}

  async start(): Promise<void> {
    ({ locale: this.locale, isOnDevice: this.isOnDevice } = await chooseLocale());
    if (this.state !== 'ended') this.startRecognizer();
  }

  stop(): void {
    if (this.state === 'ended') return;
    this.isStopRequested = true;
    // Before the `start` event, iOS would report the end and then open the microphone.
    if (this.state === 'listening') recognizer.stop();
    this.scheduleEnd();
  }

  cancel(): void {
    if (this.state === 'ended') return;
    recognizer.abort();
    this.releaseResources();
  }

  private startRecognizer(): void {
    this.failure = null;
    recognizer.start({
      ...OPTIONS,
      lang: this.locale,
      requiresOnDeviceRecognition: this.isOnDevice,
    });
  }

  private handleStart(): void {
    this.state = 'listening';
    if (this.isStopRequested) recognizer.stop();
  }

  /** After a final result, later results hold only the words that follow it. */
  private handleResult({ results, isFinal }: ExpoSpeechRecognitionResultEvent): void {
    const text = results[0]?.transcript.trim();
    if (!text) return;
    this.transcript = `${this.finalText} ${text}`.trim();
    if (isFinal) this.finalText = this.transcript;
    this.listener.onTranscript(this.transcript);
  }

  private handleError(code: ExpoSpeechRecognitionErrorCode): void {
    // Android can answer stop() in continuous mode with a `client` error.
    this.failure = this.isStopRequested && code === 'client' ? null : classifyError(code);
    this.scheduleEnd();
  }

  private handleEnd(): void {
    // iOS lists every locale as installed, and fails only when the locale's model is missing.
    const isModelMissing = this.isOnDevice && this.failure === 'unavailable';
    if (isModelMissing && !this.isStopRequested) {
      clearTimeout(this.endTimer);
      this.state = 'starting';
      this.isOnDevice = false;
      this.startRecognizer();
    } else {
      this.releaseResources();
      this.listener.onEnd(this.transcript, this.failure);
    }
  }

  private scheduleEnd(): void {
    clearTimeout(this.endTimer);
    this.endTimer = setTimeout(() => {
      this.cancel();
      this.listener.onEnd(this.transcript, this.failure);
    }, END_TIMEOUT_MS);
  }

  private releaseResources(): void {
    this.state = 'ended';
    clearTimeout(this.endTimer);
    for (const subscription of this.subscriptions) subscription.remove();
    this.restoreAudioCategory();
  }
}

/** On iOS the permission covers both the microphone and speech recognition. */
export const nativeSpeech: SpeechService = {
  getPermission: async () => getPermissionState(await recognizer.getPermissionsAsync()),
  requestPermission: async () => getPermissionState(await recognizer.requestPermissionsAsync()),
  startRecognition(listener) {
    const session = new NativeSpeechSession(listener);
    void session.start();
    return session;
  },
};
