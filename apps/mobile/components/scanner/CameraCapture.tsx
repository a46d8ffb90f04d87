import type { CameraView } from 'expo-camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

import { playLightHaptic } from '../../lib/haptics';
import { getGuideCrop } from '../../lib/scanner/guide';
import type { PlatePhoto } from '../../lib/scanner/plateReader';
import { Button } from '../Button';
import { Screen, ScrollContent } from '../Screen';
import { CameraPreview } from './CameraPreview';
import { ReadingActions, ReadingFields, type ScanFlow } from './ReadingReview';
import { ChoosePhotoButton, ScanProblemBanner } from './ScannerControls';

interface CameraCaptureProps extends ScanFlow {
  isAccessGranted: boolean;
  onCameraError(): void;
}

function logPreviewError(error: unknown): void {
  console.warn('Could not pause or resume the camera preview', error);
}

export function CameraCapture({ isAccessGranted, onCameraError, ...flow }: CameraCaptureProps): ReactNode {
  const { scanner } = flow;
  const cameraRef = useRef<CameraView>(null);
  const isPausedRef = useRef(false);
  const [previewSize, setPreviewSize] = useState<LayoutRectangle>();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const isReviewing = scanner.reading !== undefined;

  useEffect(() => {
    if (!isPausedRef.current || isReviewing || scanner.isReading) return;
    isPausedRef.current = false;
    cameraRef.current?.resumePreview().catch(logPreviewError);
  }, [isReviewing, scanner]);

  async function capturePhoto(): Promise<PlatePhoto | undefined> {
    if (!cameraRef.current || !previewSize) return undefined;
    playLightHaptic();
    const picture = await cameraRef.current.takePictureAsync({ quality: 0.9 });
    // The paused preview lets the user check the reading after the photo has been deleted.
    isPausedRef.current = true;
    cameraRef.current?.pausePreview().catch(logPreviewError);
    return { uri: picture.uri, source: 'camera', crop: getGuideCrop(previewSize, picture) };
  }

  const captureButton = (
    <Button
      label="Capture"
      icon="camera-outline"
      disabled={!isCameraReady}
      isBusy={scanner.isReading}
      onPress={() => scanner.scanPhoto(capturePhoto)}
    />
  );

  return (
    <Screen title="Scan Plate" footer={isReviewing ? <ReadingActions {...flow} /> : captureButton}>
      <ScrollContent>
        <ScanProblemBanner scanner={scanner} />
        <CameraPreview
          cameraRef={cameraRef}
          isAccessGranted={isAccessGranted}
          isReviewing={isReviewing}
          onSizeChange={setPreviewSize}
          onReady={() => setIsCameraReady(true)}
          onError={onCameraError}
        />
        {isReviewing ? <ReadingFields {...flow} /> : <ChoosePhotoButton scanner={scanner} />}
      </ScrollContent>
    </Screen>
  );
}
