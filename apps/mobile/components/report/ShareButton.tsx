import type { ReportAnalysis } from '@platetale/shared';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useApp } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import { renderReportHtml } from '../../lib/sharing/reportHtml';
import { IconButton } from '../Button';

export function ShareButton({ analysis }: { analysis: ReportAnalysis }): ReactNode {
  const { fileSharer } = useApp();
  const share = useMutation({
    mutationFn: () =>
      fileSharer.sharePdf(`PlateTale-${analysis.vehicle.registration}`, renderReportHtml(analysis)),
    onError: useToast().showError,
  });
  return (
    <IconButton
      label="Share as PDF"
      icon="share-outline"
      disabled={share.isPending}
      onPress={() => share.mutate()}
    />
  );
}
