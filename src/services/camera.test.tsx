import { render, screen } from '@testing-library/react-native';
import { Camera, PermissionStatus } from 'expo-camera';
import { createRef } from 'react';

import { type CameraHandle, nativeCamera } from './camera';

jest.mock('./photos', () => ({ downscalePhoto: async (uri: string) => `${uri}?downscaled` }));
jest.mock('expo-camera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn() },
    CameraView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'photo.jpg' }) }));
      return <View testID="camera-view" {...props} />;
    },
    PermissionStatus: { DENIED: 'denied' },
  };
});

function renderPreview(isTorchOn = false) {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<nativeCamera.Preview isTorchOn={isTorchOn} {...props} />);
  return { ...props, viewProps: screen.getByTestId('camera-view').props };
}

describe('nativeCamera', () => {
  it('downscales the photo that it takes', async () => {
    expect(await renderPreview().ref.current?.takePhoto()).toBe('photo.jpg?downscaled');
  });

  it('passes isTorchOn to the camera view', () => {
    expect(renderPreview(true).viewProps.enableTorch).toBe(true);
  });

  it('calls onError when the camera fails to mount', () => {
    const { viewProps, onError } = renderPreview();
    viewProps.onMountError({ message: 'Camera is in use' });
    expect(onError).toHaveBeenCalled();
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('maps a refusal with canAskAgain %s to %s', async (canAskAgain, expectedState) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({
      status: PermissionStatus.DENIED,
      granted: false,
      expires: 'never',
      canAskAgain,
    });
    expect(await nativeCamera.getPermission()).toBe(expectedState);
  });
});
