import {
  buildOdometerChart,
  explainOdometerReadings,
  formatDistance,
  getYear,
  type OdometerChart as OdometerChartModel,
  type ReportAnalysis,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { Line, Svg } from 'react-native-svg';

import { colors } from '../../lib/theme';
import { InlineNote } from '../InlineNote';
import { BARE_CHART_PROPS, ChartFrame, PLOT_HEIGHT } from './ChartFrame';

/** Room at each end, so that the first and last dots are not cut in half. */
const END_PADDING = 8;
/** The space that the library leaves above a line chart's plot. */
const LIBRARY_TOP_PADDING = 10;
/** With more points than this, only flagged ones get a dot. */
const MAX_DOT_COUNT = 40;

function LinePlot({
  chart: { points, axis },
  width,
}: {
  chart: OdometerChartModel;
  width: number;
}): ReactNode {
  const toY = (value = 0): number => PLOT_HEIGHT * (1 - value / axis.maxValue);
  // A point's spacing is the gap after it, which makes the x axis true time.
  const data = points.map(({ value, position, flagTone }, index) => ({
    value,
    spacing: ((points[index + 1]?.position ?? position) - position) * width,
    dataPointColor: colors[flagTone ?? 'accent'],
    dataPointRadius: flagTone ? 5 : 3,
    hideDataPoint: !flagTone && points.length > MAX_DOT_COUNT,
  }));
  const lineSegments = points.flatMap(({ flagTone }, index) =>
    flagTone === 'bad' && index > 0 ? { startIndex: index - 1, endIndex: index, color: colors.bad } : [],
  );
  return (
    <>
      {points[0]?.expectedValue !== undefined && (
        <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
          <Line
            x1={0}
            x2={width}
            y1={toY(points[0].expectedValue)}
            y2={toY(points.at(-1)?.expectedValue)}
            stroke={colors.text}
            strokeDasharray="4 4"
          />
        </Svg>
      )}
      <View style={styles.line}>
        <LineChart
          {...BARE_CHART_PROPS}
          data={data}
          lineSegments={lineSegments}
          width={width + 2 * END_PADDING}
          maxValue={axis.maxValue}
          noOfSections={axis.labels.length - 1}
          spacing={0}
          initialSpacing={END_PADDING}
          endSpacing={END_PADDING}
          color={colors.accent}
          thickness={2.5}
        />
      </View>
    </>
  );
}

export function OdometerChart({
  analysis: { mileage, vehicle, options },
}: {
  analysis: ReportAnalysis;
}): ReactNode {
  const chart = buildOdometerChart(mileage, vehicle, options);
  if (!chart) return null;

  const { acceptedReadings, readings } = mileage;
  const milesByYear = new Map(acceptedReadings.map(({ date, miles }) => [getYear(date), miles]));
  return (
    <ChartFrame
      title="Odometer over time"
      legend={chart.points[0]?.expectedValue === undefined ? undefined : 'expected'}
      description={[...milesByYear]
        .map(([year, miles]) => `${year}: ${formatDistance(miles, options.unit)}`)
        .join(', ')}
      axis={chart.axis}
      xLabels={chart.yearLabels.map(({ year, position }) => ({ text: String(year), position }))}
      footer={
        acceptedReadings.length < readings.length && (
          <InlineNote tone="caution" text="A reading that looks wrong is marked, and the line bridges it." />
        )
      }
      getExplanation={() => explainOdometerReadings(mileage, options.unit)}
      renderPlot={(width) => <LinePlot chart={chart} width={width} />}
    />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: -END_PADDING, right: -END_PADDING, top: -LIBRARY_TOP_PADDING },
});
