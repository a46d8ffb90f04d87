import {
  buildYearChart,
  DISCREPANCY_TITLE,
  explainMilesPerYear,
  formatList,
  type ReportAnalysis,
  type YearChart as YearChartModel,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Line, Svg } from 'react-native-svg';

import { colors, radii } from '../../lib/theme';
import { InlineNote } from '../InlineNote';
import { Text } from '../Text';
import { BARE_CHART_PROPS, ChartFrame, PLOT_HEIGHT } from './ChartFrame';

const MAX_BAR_WIDTH = 32;
const MAX_YEAR_LABELS = 8;
const FLAG_SIZE = 18;
/** The space that the library leaves above a bar chart's plot. */
const LIBRARY_TOP_PADDING = 10;

function BarPlot({
  chart: { bars, axis, averageValue },
  width,
}: {
  chart: YearChartModel;
  width: number;
}): ReactNode {
  const slotWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.6);
  const averageY = PLOT_HEIGHT * (1 - averageValue / axis.maxValue);
  return (
    <>
      <View style={styles.bars}>
        <BarChart
          {...BARE_CHART_PROPS}
          data={bars.map(({ value = 0 }) => ({ value }))}
          width={width}
          maxValue={axis.maxValue}
          noOfSections={axis.labels.length - 1}
          barWidth={barWidth}
          spacing={slotWidth - barWidth}
          initialSpacing={(slotWidth - barWidth) / 2}
          endSpacing={0}
          barBorderRadius={3}
          frontColor={colors.accent}
          disablePress
        />
      </View>
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2={width} y1={averageY} y2={averageY} stroke={colors.text} strokeDasharray="4 4" />
      </Svg>
      {bars.map(
        ({ year, flagTone }, index) =>
          flagTone && (
            <View
              key={year}
              style={[
                styles.flag,
                { left: (index + 0.5) * slotWidth - FLAG_SIZE / 2, backgroundColor: colors[flagTone] },
              ]}
            >
              <Text variant="captionStrong" color="ink" allowFontScaling={false} style={styles.flagText}>
                !
              </Text>
            </View>
          ),
      )}
    </>
  );
}

export function YearChart({ analysis: { mileage, options } }: { analysis: ReportAnalysis }): ReactNode {
  const chart = buildYearChart(mileage, options);
  if (!chart) return null;

  const { bars } = chart;
  const explanation = explainMilesPerYear(mileage, options.unit);
  const labelStep = Math.ceil(bars.length / MAX_YEAR_LABELS);
  const xLabels = bars
    .map(({ year }, index) => ({ text: `’${String(year).slice(2)}`, position: (index + 0.5) / bars.length }))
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
      renderPlot={(width) => <BarPlot chart={chart} width={width} />}
    />
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: 0, right: 0, top: -LIBRARY_TOP_PADDING },
  flag: {
    position: 'absolute',
    bottom: 3,
    width: FLAG_SIZE,
    height: FLAG_SIZE,
    alignItems: 'center',
    borderColor: colors.card,
    borderWidth: 1,
    borderRadius: radii.round,
  },
  flagText: { lineHeight: FLAG_SIZE - 2 },
});
