import { CameraView } from 'expo-camera';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { GUIDE } from '../../lib/scanner/guide';
import { colors, radii, spacing } from '../../lib/theme';
import { IconButton } from '../Button';
import { Text } from '../Text';

interface CameraPreviewProps {
  cameraRef: Ref<CameraView>;
  isAccessGranted: boolean;
  /** True while a reading is checked against the paused picture. */
  isReviewing: boolean;
  onSizeChange(size: LayoutRectangle): void;
  onReady(): void;
  onError(): void;
}

export function CameraPreview({
  cameraRef,
  isAccessGranted,
  isReviewing,
  onSizeChange,
  onReady,
  onError,
}: CameraPreviewProps): ReactNode {
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <View
      testID="camera-preview"
      style={[styles.preview, isReviewing && styles.reviewedPreview]}
      onLayout={(event) => onSizeChange(event.nativeEvent.layout)}
    >
      {isAccessGranted && (
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn && !isReviewing}
          onCameraReady={onReady}
          onMountError={onError}
          style={styles.camera}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.guide} />
        {!isReviewing && (
          <>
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
          </>
        )}
      </View>
    </View>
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
  reviewedPreview: { minHeight: 110 },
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
