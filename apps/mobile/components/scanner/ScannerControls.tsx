import type { ReactNode } from 'react';

import type { PlateScanner } from '../../hooks/usePlateScanner';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { goBack } from '../Screen';

export function ChoosePhotoButton({ scanner }: { scanner: PlateScanner }): ReactNode {
  return (
    <Button
      label="Choose a photo"
      icon="images-outline"
      variant="secondary"
      disabled={scanner.isReading}
      onPress={scanner.choosePhoto}
    />
  );
}

export function ScanProblemBanner({ scanner }: { scanner: PlateScanner }): ReactNode {
  if (!scanner.problem) return null;
  return (
    <Banner tone="caution" icon="warning-outline" action={{ label: 'Type it', onPress: goBack }}>
      {scanner.problem === 'reader-failed'
        ? 'The plate reader failed. Try again, or choose another photo.'
        : 'No plate could be read. Move closer, avoid glare and scan again.'}
    </Banner>
  );
}
