import type { ReactNode } from 'react';

import { useToast } from '../hooks/useToast';
import { playLightHaptic } from '../lib/haptics';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { showError } = useToast();

  function handleConfirm(): void {
    playLightHaptic();
    onClose();
    onConfirm().catch(showError);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="muted">{detail}</Text>
      <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
