import { getBaselineMiles, type AnalysisOptions } from '@platetale/shared';
import { useMemo } from 'react';

import { useToday } from './useDeviceState';
import { useSettings } from './useSettings';

export function useAnalysisOptions(): AnalysisOptions {
  const today = useToday();
  const settings = useSettings();
  const { unit } = settings;
  const baselineAnnualMiles = getBaselineMiles(settings);
  return useMemo(() => ({ today, unit, baselineAnnualMiles }), [today, unit, baselineAnnualMiles]);
}
