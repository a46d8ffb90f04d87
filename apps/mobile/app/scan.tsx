import { useState, type ReactNode } from 'react';

import { CameraCapture } from '../components/scanner/CameraCapture';
import { CameraUnavailable } from '../components/scanner/CameraUnavailable';
import { ChosenPhotoReview } from '../components/scanner/ReadingReview';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { setPlateText, usePlateForm, useReplaceWithSearch } from '../hooks/usePlateForm';
import { usePlateScanner } from '../hooks/usePlateScanner';

export default function ScanScreen(): ReactNode {
  const form = usePlateForm();
  const scanner = usePlateScanner((registration) => setPlateText(form, registration));
  const cameraAccess = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const replaceWithSearch = useReplaceWithSearch();
  const flow = {
    scanner,
    form,
    onSubmit: form.handleSubmit(({ registration }) => replaceWithSearch(registration)),
  };

  if (scanner.reading?.source === 'library') return <ChosenPhotoReview {...flow} />;
  if (cameraAccess === 'denied') return <CameraUnavailable reason="denied" {...flow} />;
  if (cameraAccess === 'unavailable' || hasCameraFailed)
    return <CameraUnavailable reason="missing" {...flow} />;
  return (
    <CameraCapture
      isAccessGranted={cameraAccess === 'granted'}
      onCameraError={() => setHasCameraFailed(true)}
      {...flow}
    />
  );
}
