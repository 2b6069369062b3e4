import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '~/services/dependencies';

export function CameraPreview({ ref, facing, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current?.takePictureAsync({ quality: 0.95 });
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing={facing}
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
