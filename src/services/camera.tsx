import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { getPermissionState, type PermissionService } from './permissions';
import { downscalePhoto } from './photos';

export interface CameraHandle {
  /** Returns the URI of a JPEG of at most 1600 px. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  /** Called when the camera fails to start. */
  onError: () => void;
}

export interface CameraService extends PermissionService {
  /** Fills its parent. The camera runs for as long as this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

function NativeCameraPreview({ ref, isTorchOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!viewRef.current) throw new Error('takePhoto requires a mounted CameraView');
      const picture = await viewRef.current.takePictureAsync({ shutterSound: false });
      return downscalePhoto(picture.uri);
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a wide menu is photographed in landscape.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: CameraService = {
  getPermission: async () => getPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Camera.requestCameraPermissionsAsync()),
  Preview: NativeCameraPreview,
};
