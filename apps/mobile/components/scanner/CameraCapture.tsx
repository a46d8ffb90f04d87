import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { PlateScanner } from '../../hooks/usePlateScanner';
import { playLightHaptic } from '../../lib/haptics';
import { getGuideCrop, GUIDE } from '../../lib/scanner/guide';
import type { PlatePhoto } from '../../lib/scanner/plateReader';
import { colors, radii, spacing } from '../../lib/theme';
import { Button, IconButton } from '../Button';
import { Screen, ScrollContent } from '../Screen';
import { Text } from '../Text';
import { ChoosePhotoButton, ScanProblemBanner } from './ScannerControls';

interface CameraCaptureProps {
  scanner: PlateScanner;
  isAccessGranted: boolean;
  onCameraError(): void;
}

export function CameraCapture({ scanner, isAccessGranted, onCameraError }: CameraCaptureProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [previewSize, setPreviewSize] = useState<LayoutRectangle>();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function capturePhoto(): Promise<PlatePhoto | undefined> {
    if (!cameraRef.current || !previewSize) return undefined;
    playLightHaptic();
    const picture = await cameraRef.current.takePictureAsync({ quality: 0.9 });
    return { uri: picture.uri, source: 'camera', crop: getGuideCrop(previewSize, picture) };
  }

  const footer = (
    <Button
      label="Capture"
      icon="camera-outline"
      disabled={!isCameraReady}
      isBusy={scanner.isReading}
      onPress={() => scanner.scanPhoto(capturePhoto)}
    />
  );

  return (
    <Screen title="Scan Plate" footer={footer}>
      <ScrollContent>
        <ScanProblemBanner scanner={scanner} />
        <View
          testID="camera-preview"
          style={styles.preview}
          onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}
        >
          {isAccessGranted && (
            <CameraView
              ref={cameraRef}
              facing="back"
              enableTorch={isTorchOn}
              onCameraReady={() => setIsCameraReady(true)}
              onMountError={onCameraError}
              style={styles.camera}
            />
          )}
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.guide} />
            <View style={styles.hint}>
              <Text align="center">Fit the plate inside the frame</Text>
            </View>
            <IconButton
              role="switch"
              label="Torch"
              aria-checked={isTorchOn}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              color={isTorchOn ? 'accent' : 'text'}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.torch}
            />
          </View>
        </View>
        <ChoosePhotoButton scanner={scanner} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    minHeight: 280,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  camera: { flex: 1 },
  overlay: { alignItems: 'center', justifyContent: 'center' },
  guide: {
    width: `${GUIDE.widthFraction * 100}%`,
    aspectRatio: GUIDE.aspectRatio,
    borderColor: colors.accent,
    borderWidth: 3,
    borderRadius: radii.card,
  },
  hint: {
    position: 'absolute',
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.backdrop,
    borderRadius: radii.card,
  },
  torch: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: colors.backdrop,
    borderRadius: radii.round,
  },
});
