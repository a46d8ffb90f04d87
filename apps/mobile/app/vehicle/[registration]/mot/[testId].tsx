import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingDetail, ReportDetailScreen } from '../../../../components/report/ReportDetailScreen';
import { TestDetail } from '../../../../components/report/TestDetail';

export default function TestDetailScreen(): ReactNode {
  const { testId } = useLocalSearchParams();
  return (
    <ReportDetailScreen title="MOT test">
      {(analysis) => {
        const test = analysis.history.tests.find(({ id }) => id === testId);
        return test ? (
          <TestDetail test={test} analysis={analysis} />
        ) : (
          <MissingDetail title="Test not found" analysis={analysis} />
        );
      }}
    </ReportDetailScreen>
  );
}
