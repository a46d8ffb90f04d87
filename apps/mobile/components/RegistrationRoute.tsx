import { registrationSchema } from '@platetale/shared';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFoundScreen } from './NotFoundScreen';

/** Validates and normalises the route's `registration` parameter, which can come from any link. */
export function RegistrationRoute({ children }: { children(registration: string): ReactNode }): ReactNode {
  const { data: registration } = registrationSchema.safeParse(useLocalSearchParams().registration);
  if (!registration) {
    return (
      <NotFoundScreen
        title="Enter a valid registration"
        detail="A registration has 2 to 8 letters and numbers."
      />
    );
  }
  return <Fragment key={registration}>{children(registration)}</Fragment>;
}
