import { explainAge, formatVehicleLabel, listHeaderLines, type ReportAnalysis } from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../lib/theme';
import { Explainable } from '../Explainable';
import { Plate } from '../Plate';
import { Text } from '../Text';
import { StatusCard } from './StatusCard';

export function ReportHeader({ analysis }: { analysis: ReportAnalysis }): ReactNode {
  const { vehicle, options, motStatus, taxStatus } = analysis;
  return (
    <>
      <Plate registration={vehicle.registration} size="large" />
      <View>
        <Text variant="heading" role="heading">
          {formatVehicleLabel(vehicle)}
        </Text>
        <Explainable getExplanation={() => explainAge(vehicle, options.today)}>
          {listHeaderLines(vehicle, options.today).map((line) => (
            <Text key={line} color="muted">
              {line}
            </Text>
          ))}
        </Explainable>
      </View>
      <View style={styles.cards}>
        <StatusCard title="MOT" status={motStatus} />
        <StatusCard title="Tax" status={taxStatus} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
