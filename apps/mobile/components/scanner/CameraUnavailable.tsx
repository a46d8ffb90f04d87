import type { ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';
import { MessageState } from '../MessageState';
import { PlateInput } from '../PlateInput';
import { Screen, ScrollContent } from '../Screen';
import { Text } from '../Text';
import type { ScanFlow } from './ReadingReview';
import { ChoosePhotoButton, ScanProblemBanner } from './ScannerControls';

const MESSAGES = {
  denied: {
    title: 'Camera access is off',
    detail:
      'PlateTale needs camera permission to read a plate. Photos are read on this phone and never kept.',
  },
  missing: {
    title: 'The camera did not start',
    detail: 'This device may have no camera, or another app may be using it.',
  },
};

interface CameraUnavailableProps extends ScanFlow {
  reason: keyof typeof MESSAGES;
}

export function CameraUnavailable({ reason, scanner, form, onSubmit }: CameraUnavailableProps): ReactNode {
  const { openSystemSettings } = useApp();
  const { showError } = useToast();
  return (
    <Screen title="Scan Plate" footer={<Button label="Check" onPress={onSubmit} />}>
      <ScrollContent>
        <MessageState icon="videocam-off-outline" {...MESSAGES[reason]}>
          {reason === 'denied' && (
            <Button
              label="Open Settings"
              icon="settings-outline"
              variant="secondary"
              onPress={() => openSystemSettings().catch(showError)}
            />
          )}
          <ChoosePhotoButton scanner={scanner} />
          <ScanProblemBanner scanner={scanner} />
        </MessageState>
        <Text variant="overline" color="muted">
          Or enter it manually
        </Text>
        <PlateInput form={form} onSubmit={onSubmit} />
      </ScrollContent>
    </Screen>
  );
}
