import { COMPARISON_SIZE, registrationSchema } from '@platetale/shared';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { ComparisonTable } from '../components/compare/ComparisonTable';
import { NotFoundScreen } from '../components/NotFoundScreen';
import { Screen } from '../components/Screen';

const { min, max } = COMPARISON_SIZE;

const platesParameterSchema = z
  .string()
  .transform((plates) => plates.split(',').filter((plate) => plate.trim()))
  .pipe(z.array(registrationSchema))
  .transform((registrations) => [...new Set(registrations)])
  .pipe(z.array(z.string()).min(min).max(max));

export default function CompareScreen(): ReactNode {
  const { data: registrations } = platesParameterSchema.safeParse(useLocalSearchParams().plates);
  if (!registrations) {
    return (
      <NotFoundScreen
        title="Nothing to compare"
        detail={`A comparison needs ${min} to ${max} valid registrations. Pick them in History.`}
      />
    );
  }
  return (
    <Screen title="Compare">
      <ComparisonTable registrations={registrations} />
    </Screen>
  );
}
