import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Artwork, Callout, Card, Row, Sheet, Text } from '@/design-system';
import { LOG_KINDS } from '@/features/journal';

import { LiveTranscript } from './LiveTranscript';
import { describeEmptyRecording, type Notice } from './notices';
import { RecordButton } from './RecordButton';
import { MAX_DURATION_SECONDS, type Recording, useRecorder } from './useRecorder';

const EXAMPLES = [
  { artwork: LOG_KINDS.meals.artwork, text: '“Pasta last night at 8”' },
  { artwork: LOG_KINDS.flares.artwork, text: '“Bloated, about a 6”' },
];

function Examples() {
  return (
    <Card gap="md">
      <Text variant="captionStrong" color="secondary">
        Say what you ate, or how you feel
      </Text>
      {EXAMPLES.map(({ artwork, text }) => (
        <Row key={text} gap="md">
          <Artwork name={artwork} size="small" />
          <Text isFlexible>{text}</Text>
        </Row>
      ))}
      <Text variant="caption" color="secondary">
        Lovage gets your words, never the audio. Nothing is saved until you confirm.
      </Text>
    </Card>
  );
}

interface RecorderSheetProps {
  isAnalyzing: boolean;
  /** Receives only recordings that have a transcript. */
  onRecorded: (recording: Recording) => void;
  onClose: () => void;
}

export function RecorderSheet({ isAnalyzing, onRecorded, onClose }: RecorderSheetProps) {
  const [notice, setNotice] = useState<Notice | null>(null);
  const recorder = useRecorder((recording) => {
    if (recording.transcript) return onRecorded(recording);
    const emptyNotice = describeEmptyRecording(recording.stopReason);
    setNotice(emptyNotice);
    AccessibilityInfo.announceForAccessibility(emptyNotice.title);
  });
  const { status, transcript, levels, elapsedSeconds } = recorder;
  const isRecording = status === 'recording';
  const isBusy = isAnalyzing || status === 'stopping';

  return (
    <Sheet
      title="Log by voice"
      artwork="studio-microphone"
      isDirty={transcript !== ''}
      isContentDraggable={false}
      onClose={onClose}
      footer={
        <RecordButton
          isRecording={isRecording}
          isBusy={isBusy}
          elapsedFraction={elapsedSeconds / MAX_DURATION_SECONDS}
          onStart={recorder.startRecording}
          onStop={recorder.stopRecording}
        />
      }
    >
      {status === 'idle' && transcript === '' ? (
        <>
          {notice && (
            <Callout icon={notice.icon} title={notice.title}>
              {notice.message}
            </Callout>
          )}
          <Examples />
        </>
      ) : (
        <LiveTranscript
          transcript={transcript}
          levels={levels}
          remainingSeconds={isRecording ? MAX_DURATION_SECONDS - elapsedSeconds : null}
        />
      )}
    </Sheet>
  );
}
