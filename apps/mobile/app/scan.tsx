import { useState, type ReactNode } from 'react';

import { CameraCapture } from '../components/scanner/CameraCapture';
import { CameraUnavailable } from '../components/scanner/CameraUnavailable';
import { ReadingReview } from '../components/scanner/ReadingReview';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { setPlateText, usePlateForm, useReplaceWithSearch } from '../hooks/usePlateForm';
import { usePlateScanner } from '../hooks/usePlateScanner';

export default function ScanScreen(): ReactNode {
  const form = usePlateForm();
  const scanner = usePlateScanner((registration) => setPlateText(form, registration));
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const replaceWithSearch = useReplaceWithSearch();
  const submitPlate = form.handleSubmit(({ registration }) => replaceWithSearch(registration));

  if (scanner.candidates?.length) {
    return (
      <ReadingReview
        form={form}
        candidates={scanner.candidates}
        onConfirm={submitPlate}
        onRescan={scanner.reset}
      />
    );
  }
  if (cameraAccess === 'denied' || hasCameraFailed) {
    return (
      <CameraUnavailable
        reason={hasCameraFailed ? 'missing' : 'denied'}
        scanner={scanner}
        form={form}
        onSubmit={submitPlate}
      />
    );
  }
  return (
    <CameraCapture
      scanner={scanner}
      isAccessGranted={cameraAccess === 'granted'}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
