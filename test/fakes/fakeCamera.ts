/** Stands in for the expo-camera module. */
import { useEffect, useEffectEvent, useImperativeHandle, type Ref } from 'react';

export const fakeCamera = {
  isGranted: true,
  /** Returns the URI of the next picture. */
  takePicture(): string {
    throw new Error('The test has not set fakeCamera.takePicture');
  },
};

interface FakeCameraViewProps {
  ref: Ref<{ takePictureAsync(): Promise<{ uri: string }> }>;
  onCameraReady(): void;
}

export function CameraView({ ref, onCameraReady }: FakeCameraViewProps): null {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: fakeCamera.takePicture() }),
  }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => reportReady(), []);
  return null;
}

async function readPermission(): Promise<{ granted: boolean }> {
  return { granted: fakeCamera.isGranted };
}

export function useCameraPermissions() {
  return [{ granted: fakeCamera.isGranted }, readPermission, readPermission];
}
