import { formatRegistration, normaliseRegistration } from '@platetale/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { setPlateText, type PlateForm } from '../../hooks/usePlateForm';
import { Button } from '../Button';
import { InlineNote } from '../InlineNote';
import { Row } from '../Layout';
import { MessageState } from '../MessageState';
import { PlateInput } from '../PlateInput';
import { Screen, ScrollContent } from '../Screen';
import { Text } from '../Text';

interface ReadingReviewProps {
  form: PlateForm;
  candidates: string[];
  onConfirm(): void;
  onRescan(): void;
}

export function ReadingReview({ form, candidates, onConfirm, onRescan }: ReadingReviewProps): ReactNode {
  const currentReading = normaliseRegistration(useWatch({ control: form.control, name: 'registration' }));
  const alternatives = candidates.filter((candidate) => candidate !== currentReading);
  const footer = (
    <Row gap="md" wrap>
      <Button label="Rescan" variant="secondary" onPress={onRescan} style={styles.button} />
      <Button label="Confirm" onPress={onConfirm} style={styles.button} />
    </Row>
  );
  return (
    <Screen title="Scan Plate" footer={footer}>
      <ScrollContent>
        <MessageState
          icon="scan-outline"
          title="Check the reading"
          detail="Tap the plate to correct any character."
        >
          <PlateInput form={form} onSubmit={onConfirm} />
          <InlineNote icon="lock-closed-outline" text="Read on this phone. The photo is not kept." />
          {alternatives.length > 0 && (
            <Text variant="overline" color="muted">
              Or is it
            </Text>
          )}
          <Row wrap>
            {alternatives.map((candidate) => (
              <Button
                key={candidate}
                label={formatRegistration(candidate)}
                variant="secondary"
                onPress={() => setPlateText(form, candidate)}
              />
            ))}
          </Row>
        </MessageState>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
