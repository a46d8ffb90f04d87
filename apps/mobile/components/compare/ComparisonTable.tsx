import {
  buildComparison,
  COMPARISON_SIZE,
  formatDate,
  formatRegistration,
  formatVehicleLabel,
  MS_PER_DAY,
  toUkDate,
  type ComparisonRow,
  type ReportAnalysis,
} from '@platetale/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnalysisOptions } from '../../hooks/useAnalysisOptions';
import { useCurrentMinute } from '../../hooks/useDeviceState';
import { useHistory } from '../../hooks/useHistory';
import { useSavedReports } from '../../hooks/useSavedReport';
import { getAnalysis } from '../../lib/reports/analysisCache';
import { getReportPath } from '../../lib/routes';
import { spacing } from '../../lib/theme';
import { RowGroup } from '../Card';
import { Plate } from '../Plate';
import { ScrollContent } from '../Screen';
import { ListSkeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Four of these fit a 320-point screen. With large text the table scrolls sideways instead of breaking words. */
const MIN_COLUMN_WIDTH = 80;

interface ColumnHeaderProps {
  registration: string;
  label?: string;
  analysis?: ReportAnalysis;
}

function ColumnHeader({ registration, label, analysis }: ColumnHeaderProps): ReactNode {
  const nowMs = useCurrentMinute();
  return (
    <Touchable
      onPress={() => router.navigate(getReportPath(registration))}
      style={[styles.cell, styles.headerCell]}
    >
      <Plate registration={registration} size="small" />
      <Text variant="caption" numberOfLines={2}>
        {analysis ? formatVehicleLabel(analysis.vehicle) : label}
      </Text>
      {!analysis && (
        <Text variant="caption" color="caution">
          Not saved. Tap to load.
        </Text>
      )}
      {analysis && nowMs - analysis.checkedAtMs >= MS_PER_DAY && (
        <Text
          variant="caption"
          color="caution"
        >{`Checked ${formatDate(toUkDate(analysis.checkedAtMs), 'short')}`}</Text>
      )}
    </Touchable>
  );
}

function TableRow({
  row: { label, cells },
  registrations,
}: {
  row: ComparisonRow;
  registrations: string[];
}): ReactNode {
  const spokenCells = registrations.map(
    (registration, index) => `${formatRegistration(registration)}: ${cells[index]?.value}`,
  );
  return (
    <View accessible role="group" aria-label={`${label}. ${spokenCells.join('. ')}`} style={styles.row}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View style={styles.cells}>
        {cells.map(({ value, tone }, index) => (
          <Text
            key={registrations[index]}
            variant={cells.length === COMPARISON_SIZE.max ? 'captionStrong' : 'bodyStrong'}
            color={tone}
            style={styles.cell}
          >
            {value}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function ComparisonTable({ registrations }: { registrations: string[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const options = useAnalysisOptions();
  const savedReports = useSavedReports(registrations);
  const { data: entries } = useHistory();
  if (savedReports.includes(undefined))
    return (
      <ScrollContent>
        <ListSkeleton />
      </ScrollContent>
    );

  const vehicles = registrations.map((registration, index) => {
    const saved = savedReports[index];
    const entry = entries?.find((candidate) => candidate.registration === registration);
    return { ...entry, registration, analysis: saved ? getAnalysis(saved, options) : undefined };
  });
  return (
    <ScrollView
      horizontal
      bounces={false}
      contentContainerStyle={[
        styles.table,
        vehicles.length === COMPARISON_SIZE.max && styles.fullTable,
        { minWidth: MIN_COLUMN_WIDTH * fontScale * vehicles.length },
      ]}
    >
      <View style={[styles.cells, styles.header]}>
        {vehicles.map((vehicle) => (
          <ColumnHeader key={vehicle.registration} {...vehicle} />
        ))}
      </View>
      <ScrollView tabIndex={0} style={styles.body} contentContainerStyle={styles.bodyContent}>
        <RowGroup>
          {buildComparison(vehicles).map((row) => (
            <TableRow key={row.label} row={row} registrations={registrations} />
          ))}
        </RowGroup>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { width: '100%', flexDirection: 'column', paddingHorizontal: spacing.lg },
  fullTable: { paddingHorizontal: spacing.xs },
  header: { paddingHorizontal: spacing.sm + 1, paddingBottom: spacing.sm },
  headerCell: { justifyContent: 'flex-start', gap: spacing.xs },
  body: { flex: 1 },
  bodyContent: { paddingBottom: spacing.xl },
  row: { padding: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
});
