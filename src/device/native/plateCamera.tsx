import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { unlink } from 'react-native-fs';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { PlateCamera, PlateViewfinderProps } from '../types';
import { textInPhoto } from './textInPhoto';

async function photographAndRead(output: CameraPhotoOutput): Promise<string> {
  const { filePath } = await output.capturePhotoToFile(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
  try {
    return await textInPhoto(filePath);
  } finally {
    await unlink(filePath);
  }
}

function Viewfinder({
  ref,
  active,
  torch,
  onUnavailable,
}: PlateViewfinderProps): ReactNode {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isRunning, setRunning] = useState(false);
  const hasEverRun = useRef(false);
  // Enough for a registration card's print, and light on a budget phone's memory.
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    readText: () => photographAndRead(photoOutput),
  }));

  function onStarted(): void {
    hasEverRun.current = true;
    setRunning(true);
  }

  function onError(): void {
    // Later errors pass, such as a change of torch overtaken by the next.
    if (!hasEverRun.current) {
      onUnavailable();
    }
  }

  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={active}
      outputs={[photoOutput]}
      // Android rejects even `off` from a camera that is stopped or has no torch.
      torchMode={isRunning && hasTorch ? torchMode : undefined}
      // A phone that points down at a plate cannot tell which way up it is.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={onStarted}
      onStopped={() => setRunning(false)}
      onError={onError}
    />
  );
}

export const plateCamera: PlateCamera = {
  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'authorized') {
      return 'granted';
    }
    if (await VisionCamera.requestCameraPermission()) {
      return 'granted';
    }
    return VisionCamera.cameraPermissionStatus === 'not-determined'
      ? 'denied'
      : 'blocked';
  },
  Viewfinder,
};
