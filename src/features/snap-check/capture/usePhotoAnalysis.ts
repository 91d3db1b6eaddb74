import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserData } from '@/sync';

import { AnalysisJob, type AnalysisStage, type Photo } from './AnalysisJob';

/** An analysis that is running or has failed. */
export interface PhotoAnalysis {
  photo: Photo;
  stage: AnalysisStage;
  error: Error | null;
  onRetry: () => void;
  onCancel: () => void;
}

export function usePhotoAnalysis(onChecked: (checkId: string) => void): {
  analysis: PhotoAnalysis | undefined;
  startAnalysis: (photo: Photo) => void;
} {
  const userData = useUserData();
  const [stage, setStage] = useState<AnalysisStage>('upload');
  const attempt = useMutation({
    mutationFn: (job: AnalysisJob) => job.runAttempt(),
    // The screen shows the failure beside the photo.
    onError: () => undefined,
  });
  const currentJob = attempt.variables;
  useEffect(() => () => currentJob?.cancelRequests(), [currentJob]);

  function runJob(job: AnalysisJob) {
    // A callback passed to `mutate` is skipped after a reset or an unmount.
    attempt.mutate(job, {
      onSuccess: (checkId) => {
        onChecked(checkId);
        attempt.reset();
      },
    });
  }

  return {
    analysis: currentJob && {
      photo: currentJob.photo,
      stage,
      error: attempt.error,
      onRetry: () => runJob(currentJob),
      onCancel: attempt.reset,
    },
    startAnalysis: (photo) => runJob(new AnalysisJob(photo, userData, setStage)),
  };
}
