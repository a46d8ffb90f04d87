import { formatRegistration, normaliseRegistration } from '@platetale/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { setPlateText, type PlateForm } from '../../hooks/usePlateForm';
import type { PlateScanner } from '../../hooks/usePlateScanner';
import { Button } from '../Button';
import { InlineNote } from '../InlineNote';
import { Row } from '../Layout';
import { PlateInput } from '../PlateInput';
import { Screen, ScrollContent } from '../Screen';
import { Text } from '../Text';

export interface ScanFlow {
  scanner: PlateScanner;
  form: PlateForm;
  onSubmit(): void;
}

export function ReadingFields({ scanner, form, onSubmit }: ScanFlow): ReactNode {
  const currentText = normaliseRegistration(useWatch({ control: form.control, name: 'registration' }));
  const alternatives = scanner.reading?.candidates.filter((candidate) => candidate !== currentText) ?? [];
  return (
    <>
      <Text variant="overline" color="muted">
        Check the reading
      </Text>
      <PlateInput form={form} onSubmit={onSubmit} />
      {alternatives.length > 0 && (
        <Row wrap>
          <Text color="muted">Or is it</Text>
          {alternatives.map((candidate) => (
            <Button
              key={candidate}
              label={formatRegistration(candidate)}
              variant="secondary"
              onPress={() => setPlateText(form, candidate)}
            />
          ))}
        </Row>
      )}
      <InlineNote icon="lock-closed-outline" text="Read on this phone. The photo is not kept." />
    </>
  );
}

export function ReadingActions({ scanner, onSubmit }: ScanFlow): ReactNode {
  return (
    <Row gap="md" wrap>
      <Button label="Rescan" variant="secondary" onPress={scanner.reset} style={styles.button} />
      <Button label="Confirm" onPress={onSubmit} style={styles.button} />
    </Row>
  );
}

export function ChosenPhotoReview(flow: ScanFlow): ReactNode {
  return (
    <Screen title="Scan Plate" footer={<ReadingActions {...flow} />}>
      <ScrollContent>
        <ReadingFields {...flow} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
