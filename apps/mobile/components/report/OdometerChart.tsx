import {
  buildOdometerChart,
  explainOdometerReadings,
  formatDistance,
  getYear,
  type OdometerChart as OdometerChartModel,
  type ReportAnalysis,
} from '@platetale/shared';
import type { ReactNode } from 'react';
import { LineChart } from 'react-native-gifted-charts';

import { colors } from '../../lib/theme';
import { InlineNote } from '../InlineNote';
import { ChartFrame, PLOT_INSET, type PlotLayout } from './ChartFrame';

function LinePlot({
  chart: { points },
  layout: { dataWidth, chartProps },
}: {
  chart: OdometerChartModel;
  layout: PlotLayout;
}): ReactNode {
  // A point's spacing is the gap after it, which makes the x axis true time.
  const data = points.map(({ value, position, flagTone }, index) => ({
    value,
    spacing: ((points[index + 1]?.position ?? position) - position) * dataWidth,
    dataPointColor: colors[flagTone ?? 'accent'],
    dataPointRadius: flagTone ? 5 : 3,
  }));
  const expectedData = [points[0], points.at(-1)].flatMap((point, index) =>
    point?.expectedValue === undefined
      ? []
      : { value: point.expectedValue, spacing: index === 0 ? dataWidth : 0 },
  );
  const lineSegments = points.flatMap(({ flagTone }, index) =>
    flagTone === 'bad' && index > 0 ? { startIndex: index - 1, endIndex: index, color: colors.bad } : [],
  );
  return (
    <LineChart
      {...chartProps}
      spacing={0}
      overflowBottom={PLOT_INSET}
      initialSpacing={PLOT_INSET}
      data={data}
      color1={colors.accent}
      thickness1={2.5}
      lineSegments={lineSegments}
      data2={expectedData}
      color2={colors.text}
      thickness2={1}
      strokeDashArray2={[4, 4]}
      hideDataPoints2
    />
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
      renderPlot={(layout) => <LinePlot chart={chart} layout={layout} />}
    />
  );
}
