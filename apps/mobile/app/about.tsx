import { NATIONAL_FIGURES_CREDIT, OPEN_GOVERNMENT_LICENCE, UNCHECKED_RISKS_NOTE } from '@platetale/shared';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { Wordmark } from '../components/BrandHeader';
import { Card } from '../components/Card';
import { ExternalLinkButton } from '../components/ExternalLinkButton';
import { Row } from '../components/Layout';
import { Screen, ScrollContent } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';

export default function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <ScrollContent>
        <Card>
          <Row spread wrap>
            <Wordmark />
            <Text color="muted">Version {Constants.expoConfig?.version}</Text>
          </Row>
        </Card>
        <Section title="What it does not check">
          <Card>
            <Text>{UNCHECKED_RISKS_NOTE} Get a full history check and an inspection before you buy.</Text>
          </Card>
        </Section>
        <Section title="What stays on this phone">
          <Card>
            <Text>
              There are no accounts, adverts or tracking. Your history, reports, notes and reminders are
              stored on this phone, and photos are read here and then deleted.
            </Text>
            <Text>A plate you check goes to our server, which asks DVSA and DVLA and does not log it.</Text>
          </Card>
        </Section>
        <Section title="Data sources">
          <Card>
            <Text>
              MOT history comes from the Driver and Vehicle Standards Agency (DVSA), and tax details from the
              Driver and Vehicle Licensing Agency (DVLA). PlateTale is independent of both.
            </Text>
            <ExternalLinkButton {...OPEN_GOVERNMENT_LICENCE} />
            <Text>
              Figures for similar cars are a selection of those worked out by Car Control from DVSA results,
              used under CC BY 4.0.
            </Text>
            <ExternalLinkButton {...NATIONAL_FIGURES_CREDIT} />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
