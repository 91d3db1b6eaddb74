import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { analyzeVoice } from '@/api';
import { type LogRequest, LogSheet } from '@/features/journal';
import { usePlayer } from '@/features/meditations';
import { usePermission } from '@/services/usePermission';

import { selectRequest } from './logRequests';
import { PermissionSheet } from './PermissionSheet';
import { RecorderSheet } from './RecorderSheet';
import { ReviewSheet } from './ReviewSheet';
import type { Recording } from './useRecorder';

type Step =
  | { name: 'record' }
  | { name: 'review'; recording: Recording }
  | { name: 'confirm'; requests: LogRequest[] };

/** Leads from a recording to the ordinary forms, which alone save. `onClose` must unmount it. */
export function VoiceLog({ onClose }: { onClose: () => void }) {
  const { permission } = usePermission('speech');
  const [step, setStep] = useState<Step>({ name: 'record' });
  const analysis = useMutation({
    mutationFn: async ({ transcript, recordedAt }: Recording) =>
      (await analyzeVoice({ body: { transcript, recordedAt } })).data,
    // ReviewSheet shows the error.
    onError: () => undefined,
  });

  // The microphone would pick up a meditation's narrator.
  const pausePlayback = usePlayer((player) => player.pausePlayback);
  useEffect(() => pausePlayback(), [pausePlayback]);

  /** Also drops the last analysis, and the result of one that is still running. */
  function openStep(nextStep: Step) {
    analysis.reset();
    setStep(nextStep);
  }

  function analyzeRecording(recording: Recording) {
    analysis.mutate(recording, {
      onSettled(drafts) {
        const request = drafts && selectRequest(recording, drafts);
        setStep(request ? { name: 'confirm', requests: [request] } : { name: 'review', recording });
      },
    });
  }

  function handleRecording(recording: Recording) {
    if (recording.stopReason) openStep({ name: 'review', recording });
    else analyzeRecording(recording);
  }

  switch (step.name) {
    case 'record':
      if (permission !== 'granted') return <PermissionSheet onClose={onClose} />;
      return (
        <RecorderSheet
          isAnalyzing={analysis.isPending}
          onRecorded={handleRecording}
          onClose={onClose}
        />
      );
    case 'review':
      return (
        <ReviewSheet
          recording={step.recording}
          drafts={analysis.data}
          error={analysis.error}
          isAnalyzing={analysis.isPending}
          onChangeTranscript={(transcript) =>
            openStep({ name: 'review', recording: { ...step.recording, transcript } })
          }
          onAnalyze={() => analyzeRecording(step.recording)}
          onRecordAgain={() => openStep({ name: 'record' })}
          onChoose={(requests) => openStep({ name: 'confirm', requests })}
          onClose={onClose}
        />
      );
    case 'confirm': {
      const [request = null, ...requests] = step.requests;
      const openNextForm = () => openStep({ name: 'confirm', requests });
      return <LogSheet request={request} onClose={requests.length > 0 ? openNextForm : onClose} />;
    }
  }
}
