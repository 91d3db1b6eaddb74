import { router } from 'expo-router';
import { useState } from 'react';

import { SubscriptionGate } from '@/features/subscription';
import { useRequestedPermission } from '@/services/usePermission';

import type { CheckKind } from '../checkKinds';
import { AnalysisStep } from './AnalysisStep';
import { CameraStep } from './CameraStep';
import { usePhotoAnalysis } from './usePhotoAnalysis';

function CaptureSteps() {
  const [kind, setKind] = useState<CheckKind>('menu');
  const { analysis, startAnalysis } = usePhotoAnalysis((id) => router.push(`/snap-check/${id}`));
  useRequestedPermission('camera');

  if (analysis) return <AnalysisStep {...analysis} />;
  return (
    <CameraStep
      kind={kind}
      onKindChange={setKind}
      onPhoto={(uri) => startAnalysis({ uri, kind })}
    />
  );
}

export function SnapCheckScreen() {
  return (
    <SubscriptionGate feature="snapCheck">
      <CaptureSteps />
    </SubscriptionGate>
  );
}
