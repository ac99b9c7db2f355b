import { CameraView as ExpoCameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { describeCaptureFile } from '../../files/describe-capture-file';
import type { CameraHandle, CameraViewProps, QrScannerViewProps } from '../capture';

const VIDEO_BITS_PER_SECOND = 8_000_000;

/** On iOS the factor grows exponentially with `zoom`, up to more than 100. This keeps it below about 8. */
const ZOOM_SCALE = Platform.OS === 'ios' ? 0.4 : 1;

function createCameraHandle(camera: ExpoCameraView): CameraHandle {
  return {
    async takePhoto(position) {
      const additionalExif = position ? { GPSLatitude: position.lat, GPSLongitude: position.lng } : undefined;
      // Without `exif`, the file has neither a capture time nor the position.
      const { uri } = await camera.takePictureAsync({ quality: 0.9, exif: true, additionalExif });
      return describeCaptureFile(uri);
    },
    async recordVideo(maxFileSize) {
      // iOS ignores videoBitrate without a codec. H.264 also plays in every browser.
      const video = await camera.recordAsync({ maxFileSize, codec: 'avc1' });
      if (!video) throw new Error('recordAsync returned no file');
      return describeCaptureFile(video.uri);
    },
    stopRecording: () => camera.stopRecording(),
  };
}

export function CameraView({ ref, mode, isTorchOn, zoom, onStartFailure, style }: CameraViewProps): ReactNode {
  // The automatic screen lock would end a recording.
  useKeepAwake();
  const [camera, setCamera] = useState<ExpoCameraView | null>(null);
  const [isReady, setIsReady] = useState(false);
  useImperativeHandle<CameraHandle | null, CameraHandle | null>(
    ref,
    () => (camera && isReady ? createCameraHandle(camera) : null),
    [camera, isReady],
  );
  return (
    <ExpoCameraView
      ref={setCamera}
      mode={mode === 'photo' ? 'picture' : 'video'}
      ratio={mode === 'photo' ? '4:3' : '16:9'}
      mute={mode === 'photo'}
      enableTorch={isTorchOn}
      zoom={zoom * ZOOM_SCALE}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onMountError={onStartFailure}
      onCameraReady={() => setIsReady(true)}
      style={style}
    />
  );
}

export function QrScannerView({ isTorchOn, onScan, style }: QrScannerViewProps): ReactNode {
  return (
    <ExpoCameraView
      mute
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={style}
    />
  );
}
