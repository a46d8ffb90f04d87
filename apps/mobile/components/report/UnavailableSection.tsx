import type { ReactNode } from 'react';

import { Card } from '../Card';
import { Section } from '../Section';
import { Text } from '../Text';

export function UnavailableSection({
  title,
  message = 'Unavailable',
}: {
  title: string;
  message?: string;
}): ReactNode {
  return (
    <Section title={title}>
      <Card>
        <Text color="muted">{message}</Text>
      </Card>
    </Section>
  );
}
