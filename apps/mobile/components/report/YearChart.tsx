import {
  buildYearChart,
  DISCREPANCY_TITLE,
  explainMilesPerYear,
  formatList,
  type ReportAnalysis,
  type Tone,
  type YearChart as YearChartModel,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { colors, radii } from '../../lib/theme';
import { InlineNote } from '../InlineNote';
import { Text } from '../Text';
import { ChartFrame, PLOT_INSET, type PlotLayout } from './ChartFrame';

const MAX_BAR_WIDTH = 32;
const FLAG_SIZE = 18;

function Flag({ tone }: { tone: Tone }): ReactNode {
  return (
    <View style={[styles.flag, { backgroundColor: colors[tone] }]}>
      <Text variant="captionStrong" color="ink" allowFontScaling={false}>
        !
      </Text>
    </View>
  );
}

function BarPlot({
  chart: { bars, averageValue },
  layout: { dataWidth, chartProps },
}: {
  chart: YearChartModel;
  layout: PlotLayout;
}): ReactNode {
  const slotWidth = dataWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.6);
  // The library applies initialSpacing twice to bars, so an empty bar makes the leading gap instead.
  const spacer = { value: 0, barWidth: 1, spacing: PLOT_INSET + (slotWidth - barWidth) / 2 - 1 };
  const data = bars.map(({ value = 0, flagTone }) => ({
    value,
    topLabelComponent: flagTone && (() => <Flag tone={flagTone} />),
  }));
  return (
    <BarChart
      {...chartProps}
      data={[spacer, ...data]}
      barWidth={barWidth}
      spacing={slotWidth - barWidth}
      initialSpacing={0}
      barBorderRadius={3}
      frontColor={colors.accent}
      showReferenceLine1
      referenceLine1Position={averageValue}
      referenceLine1Config={{
        color: colors.text,
        thickness: 1,
        dashWidth: 4,
        dashGap: 4,
        type: 'dashed',
        width: dataWidth + 2 * PLOT_INSET,
      }}
      disablePress
    />
  );
}

export function YearChart({ analysis: { mileage, options } }: { analysis: ReportAnalysis }): ReactNode {
  const chart = buildYearChart(mileage, options);
  if (!chart) return null;

  const { bars, labelStep } = chart;
  const explanation = explainMilesPerYear(mileage, options.unit);
  const xLabels = bars
    .map(({ year, position }) => ({ text: `’${String(year).slice(2)}`, position }))
    .filter((_label, index) => (bars.length - 1 - index) % labelStep === 0);
  const flaggedYears = formatList(bars.filter((bar) => bar.flagTone).map((bar) => String(bar.year)));
  return (
    <ChartFrame
      title={explanation.title}
      legend="average"
      description={explanation.rows.map((row) => `${row.label}: ${row.value}`).join(', ')}
      axis={chart.axis}
      xLabels={xLabels}
      footer={
        mileage.worstDiscrepancy && (
          <InlineNote tone={mileage.worstDiscrepancy.tone} text={`${DISCREPANCY_TITLE} in ${flaggedYears}`} />
        )
      }
      getExplanation={() => explanation}
      renderPlot={(layout) => <BarPlot chart={chart} layout={layout} />}
    />
  );
}

const styles = StyleSheet.create({
  flag: {
    position: 'absolute',
    bottom: 3,
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    borderRadius: radii.round,
  },
});
