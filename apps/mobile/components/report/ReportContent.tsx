import { formatRelativeInstant, type ReportAnalysis } from '@platetale/shared';
import { memo, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import type { VehicleReportState } from '../../hooks/useVehicleReport';
import { colors, spacing } from '../../lib/theme';
import { AfterPaint } from '../AfterPaint';
import { TextButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { FindingsSection } from './FindingsSection';
import { MileageSection } from './MileageSection';
import { NotesSection } from './NotesSection';
import { PlateMovedBanner, RefreshErrorBanner } from './ReportBanners';
import { ReportHeader } from './ReportHeader';
import { SimilarCarsSection } from './SimilarCarsSection';
import { SpecificationSection } from './SpecificationSection';
import { SummarySection } from './SummarySection';
import { TestListSection } from './TestListSection';
import { TroubleSpotsSection } from './TroubleSpotsSection';

const LowerSections = memo(function LowerSections({ analysis }: { analysis: ReportAnalysis }): ReactNode {
  return (
    <AfterPaint>
      <MileageSection analysis={analysis} />
      <AfterPaint>
        <SimilarCarsSection analysis={analysis} />
        <SpecificationSection analysis={analysis} />
        <TroubleSpotsSection analysis={analysis} />
        <NotesSection analysis={analysis} />
        <TestListSection analysis={analysis} />
      </AfterPaint>
    </AfterPaint>
  );
});

export function ReportContent({
  analysis,
  state,
}: {
  analysis: ReportAnalysis;
  state: VehicleReportState;
}): ReactNode {
  const { saved, isFetching, isRefreshingOnRequest, refresh } = state;
  return (
    <ScrollView
      testID="report"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshingOnRequest}
          onRefresh={refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    >
      <Column gap="md">
        <RefreshErrorBanner state={state} />
        <PlateMovedBanner saved={saved} />
        <ReportHeader analysis={analysis} />
      </Column>
      <FindingsSection analysis={analysis} />
      <SummarySection analysis={analysis} />
      <Row wrap style={styles.checkTime}>
        <Text
          variant="caption"
          color="muted"
        >{`Checked ${formatRelativeInstant(analysis.checkedAtMs, analysis.options.today)}`}</Text>
        <TextButton
          label={isFetching ? 'Refreshing' : 'Refresh'}
          color={isFetching ? 'muted' : 'accent'}
          onPress={refresh}
        />
      </Row>
      <LowerSections analysis={analysis} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  checkTime: { justifyContent: 'center', marginBottom: -spacing.sm },
});
