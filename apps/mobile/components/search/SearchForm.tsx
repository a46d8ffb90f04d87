import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useSearchForm } from '../../hooks/usePlateForm';
import { getReportPath } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { PlateInput } from '../PlateInput';
import { Text } from '../Text';

export function SearchForm(): ReactNode {
  const form = useSearchForm();
  const submitSearch = form.handleSubmit(({ registration }) => {
    Keyboard.dismiss();
    router.navigate(getReportPath(registration, 'search'));
  });

  return (
    <Column gap="md">
      <Column gap="xs" style={styles.introduction}>
        <Text variant="display" role="heading">
          Check any UK vehicle
        </Text>
        <Text variant="bodyLarge" color="muted">
          Official MOT, tax and mileage records.
        </Text>
      </Column>
      <PlateInput form={form} onSubmit={submitSearch} />
      <Button label="Check" onPress={submitSearch} />
      <Button
        label="Scan Plate"
        icon="scan-outline"
        variant="secondary"
        onPress={() => router.navigate('/scan')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { marginTop: spacing.xxl, marginBottom: spacing.md } });
