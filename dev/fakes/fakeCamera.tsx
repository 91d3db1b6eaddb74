import type { CameraPreviewProps, CameraService } from '@/services/camera';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { createFakePermission, type FakeSettingsStore } from './fakeSettings';

const UNLIT_OPACITY = 0.85;

/** Shows and returns `photoUri`, which is brighter while the torch is on. */
export function createFakeCamera(settings: FakeSettingsStore): CameraService {
  function FakeCameraPreview({ ref, isTorchOn, onReady }: CameraPreviewProps) {
    const photoUri = useStore(settings, (state) => state.photoUri);
    const reportReady = useEffectEvent(onReady);
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({ takePhoto: async () => photoUri }));
    return (
      <Image
        testID="camera-preview"
        alt=""
        source={photoUri}
        contentFit="contain"
        style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : UNLIT_OPACITY }]}
      />
    );
  }
  return { ...createFakePermission(settings, 'cameraPermission'), Preview: FakeCameraPreview };
}
