import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import {
  IconButton,
  OfflineCallout,
  playSaveHaptic,
  Screen,
  SegmentedControl,
  showToast,
} from '@/design-system';
import { useServices } from '@/services';
import type { CameraHandle } from '@/services/camera';
import { usePermission } from '@/services/usePermission';
import { useIsOnline } from '@/sync';

import { CHECK_KINDS, type CheckKind } from '../checkKinds';
import { UNREADABLE_IMAGE_MESSAGE } from './analysisFailures';
import { CameraControls } from './CameraControls';
import { CameraFailureMessage, CameraPermissionMessage } from './CameraMessages';
import { Viewfinder } from './Viewfinder';

const KIND_OPTIONS = [
  { value: 'menu', label: CHECK_KINDS.menu.label },
  { value: 'plate', label: CHECK_KINDS.plate.label },
] as const;

interface CameraStepProps {
  kind: CheckKind;
  onKindChange: (kind: CheckKind) => void;
  onPhoto: (uri: string) => void;
}

export function CameraStep({ kind, onKindChange, onPhoto }: CameraStepProps) {
  const { camera, photos } = useServices();
  const { permission } = usePermission('camera');
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  const resetCamera = useCallback(() => {
    setCameraStatus('starting');
    setIsTorchOn(false);
  }, []);
  // The cleanup runs on blur, which also unmounts the preview.
  useFocusEffect(useCallback(() => resetCamera, [resetCamera]));

  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.takePhoto(),
    onMutate: playSaveHaptic,
    onSuccess: (uri) => {
      if (uri) onPhoto(uri);
    },
    onError: () => showToast("Couldn't take the photo. Please try again."),
  });
  const galleryPick = useMutation({
    mutationFn: () => photos.pickPhoto('gallery'),
    onSuccess: (result) => {
      if (result.outcome === 'picked') onPhoto(result.uri);
    },
    onError: () => showToast(UNREADABLE_IMAGE_MESSAGE),
  });

  function renderCamera() {
    if (permission && permission !== 'granted') return <CameraPermissionMessage />;
    if (cameraStatus === 'failed') return <CameraFailureMessage onRetry={resetCamera} />;
    return (
      <Viewfinder kind={kind}>
        {permission === 'granted' && isFocused && (
          <camera.Preview
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setCameraStatus('ready')}
            onError={() => setCameraStatus('failed')}
          />
        )}
      </Viewfinder>
    );
  }

  return (
    <Screen
      title="Snap Check"
      headerAction={
        <IconButton
          icon="history"
          label="Past checks"
          onPress={() => router.push('/snap-check/history')}
        />
      }
      footer={
        <>
          <SegmentedControl
            label="What to check"
            options={KIND_OPTIONS}
            value={kind}
            onChange={onKindChange}
          />
          <CameraControls
            isCameraReady={permission === 'granted' && cameraStatus === 'ready'}
            isBusy={capture.isPending || galleryPick.isPending}
            isTorchOn={isTorchOn}
            onOpenGallery={() => galleryPick.mutate()}
            onTakePhoto={() => capture.mutate()}
            onTorchChange={setIsTorchOn}
          />
        </>
      }
    >
      {!isOnline && (
        <OfflineCallout>Take the photo now, and check it once you reconnect.</OfflineCallout>
      )}
      {renderCamera()}
    </Screen>
  );
}
