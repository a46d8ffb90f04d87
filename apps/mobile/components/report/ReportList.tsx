import { formatRelativeInstant, type HistoryTest, type ReportAnalysis } from '@platetale/shared';
import { memo, useMemo, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import type { VehicleReportState } from '../../hooks/useVehicleReport';
import { colors, spacing } from '../../lib/theme';
import { TextButton } from '../Button';
import { Column, Row } from '../Layout';
import { Section } from '../Section';
import { Text } from '../Text';
import { FindingsSection } from './FindingsSection';
import { MileageSection } from './MileageSection';
import { NotesSection } from './NotesSection';
import { PlateMovedBanner, RefreshErrorBanner } from './ReportBanners';
import { ReportHeader } from './ReportHeader';
import { SimilarCarsSection } from './SimilarCarsSection';
import { SpecificationSection } from './SpecificationSection';
import { SummarySection } from './SummarySection';
import { TestRow } from './TestRow';
import { TroubleSpotsSection } from './TroubleSpotsSection';
import { UnavailableSection } from './UnavailableSection';

interface AnalysisProps {
  analysis: ReportAnalysis;
}

function TestListHeading({ analysis: { history } }: AnalysisProps): ReactNode {
  if (history.tests.length > 0) return <Section title="MOT tests" />;
  return (
    <UnavailableSection title="MOT tests" message={history.available ? 'No tests recorded' : undefined} />
  );
}

/** The sections below the first screenful. As list items, they render after it has been painted. */
const LOWER_SECTIONS = [
  { id: 'mileage', Component: MileageSection },
  { id: 'similar-cars', Component: SimilarCarsSection },
  { id: 'specification', Component: SpecificationSection },
  { id: 'trouble-spots', Component: TroubleSpotsSection },
  { id: 'notes', Component: NotesSection },
  { id: 'tests', Component: TestListHeading },
];

type ReportItem = (typeof LOWER_SECTIONS)[number] | HistoryTest | { id: 'check-time' };

const ReportRow = memo(function ReportRow({
  item,
  analysis,
}: AnalysisProps & { item: ReportItem }): ReactNode {
  if ('result' in item) return <TestRow test={item} analysis={analysis} />;
  return 'Component' in item && <item.Component analysis={analysis} />;
});

function CheckTime({ analysis, state }: AnalysisProps & { state: VehicleReportState }): ReactNode {
  return (
    <Row wrap style={styles.checkTime}>
      <Text
        variant="caption"
        color="muted"
      >{`Checked ${formatRelativeInstant(analysis.checkedAtMs, analysis.options.today)}`}</Text>
      <TextButton
        label={state.isFetching ? 'Refreshing' : 'Refresh'}
        color={state.isFetching ? 'muted' : 'accent'}
        onPress={state.refresh}
      />
    </Row>
  );
}

export function ReportList({ analysis, state }: AnalysisProps & { state: VehicleReportState }): ReactNode {
  const { tests } = analysis.history;
  const items = useMemo<ReportItem[]>(() => [{ id: 'check-time' }, ...LOWER_SECTIONS, ...tests], [tests]);
  const firstScreenful = (
    <View>
      <Column gap="md">
        <RefreshErrorBanner state={state} />
        <PlateMovedBanner saved={state.saved} />
        <ReportHeader analysis={analysis} />
      </Column>
      <FindingsSection analysis={analysis} />
      <SummarySection analysis={analysis} />
    </View>
  );
  return (
    <FlatList
      testID="report"
      data={items}
      ListHeaderComponent={firstScreenful}
      renderItem={({ item }) =>
        item.id === 'check-time' ? (
          <CheckTime analysis={analysis} state={state} />
        ) : (
          <ReportRow item={item} analysis={analysis} />
        )
      }
      initialNumToRender={1}
      updateCellsBatchingPeriod={16}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={state.isRefreshingOnRequest}
          onRefresh={state.refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  checkTime: { justifyContent: 'center' },
});
