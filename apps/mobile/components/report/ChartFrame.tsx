import type { ChartAxis, Explanation } from '@platetale/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';

import { colors, fonts, spacing, typography } from '../../lib/theme';
import { RowGroup } from '../Card';
import { Text } from '../Text';
import { ExplainedPanel } from './ExplainedPanel';

const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 36;
const X_LABEL_WIDTH = 44;
/** The plot, the library's padding above it and the row of x labels. */
const CHART_HEIGHT = PLOT_HEIGHT + 40;
/** Space at each end of the plot, so that the first and last marks and labels are not cut. */
export const PLOT_INSET = 12;

/** The screen's and the card's padding and border, the axis and the insets. */
const WIDTH_OUTSIDE_DATA = 4 * spacing.lg + 2 + AXIS_WIDTH + 2 * PLOT_INSET;

export interface PlotLayout {
  /** The width between positions 0 and 1. */
  dataWidth: number;
  chartProps: Pick<
    BarChartPropsType & LineChartPropsType,
    | 'width'
    | 'height'
    | 'maxValue'
    | 'noOfSections'
    | 'yAxisLabelTexts'
    | 'yAxisLabelWidth'
    | 'yAxisTextStyle'
    | 'yAxisThickness'
    | 'xAxisColor'
    | 'rulesColor'
    | 'rulesType'
    | 'endSpacing'
    | 'disableScroll'
  >;
}

interface ChartFrameProps {
  title: string;
  /** Names the dashed line. */
  legend?: string;
  /** What a screen reader says in place of the drawing. */
  description: string;
  axis: ChartAxis;
  /** Drawn here because the library's own labels drift from unevenly spaced points. `position` is from 0 to 1. */
  xLabels: { text: string; position: number }[];
  footer: ReactNode;
  getExplanation(): Explanation;
  renderPlot(layout: PlotLayout): ReactNode;
}

function getPlotLayout(axis: ChartAxis, dataWidth: number, fontScale: number): PlotLayout {
  return {
    dataWidth,
    chartProps: {
      width: dataWidth + PLOT_INSET,
      height: PLOT_HEIGHT,
      maxValue: axis.maxValue,
      noOfSections: axis.labels.length - 1,
      yAxisLabelTexts: axis.labels,
      yAxisLabelWidth: AXIS_WIDTH,
      // Axis labels keep their size. The chart's sheet gives the same figures as scalable text.
      yAxisTextStyle: {
        color: colors.muted,
        fontFamily: fonts.regular,
        fontSize: typography.caption.fontSize / fontScale,
      },
      yAxisThickness: 0,
      xAxisColor: colors.hairline,
      rulesColor: colors.hairline,
      rulesType: 'solid',
      endSpacing: PLOT_INSET,
      disableScroll: true,
    },
  };
}

export function ChartFrame({
  title,
  legend,
  description,
  axis,
  xLabels,
  footer,
  getExplanation,
  renderPlot,
}: ChartFrameProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // Starting from the expected width draws the chart in one pass. The measured width then corrects it if need be.
  const [dataWidth, setDataWidth] = useState(windowWidth - WIDTH_OUTSIDE_DATA);
  return (
    <RowGroup>
      <ExplainedPanel
        label={title}
        getExplanation={getExplanation}
        accessory={legend && <Text variant="caption" color="muted" aria-hidden>{`- - ${legend}`}</Text>}
      >
        <View accessible role="img" aria-label={`${title}. ${description}`} style={styles.chart}>
          {renderPlot(getPlotLayout(axis, dataWidth, fontScale))}
          {/* A hidden screen measures 0 wide, which must not discard the plot. */}
          <View
            style={styles.xAxis}
            onLayout={(event) => setDataWidth(event.nativeEvent.layout.width || dataWidth)}
          >
            {xLabels.map(({ text, position }) => (
              <Text
                key={text}
                variant="caption"
                color="muted"
                align="center"
                allowFontScaling={false}
                style={[styles.xLabel, { left: `${position * 100}%` }]}
              >
                {text}
              </Text>
            ))}
          </View>
        </View>
        {footer}
      </ExplainedPanel>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
  xAxis: {
    position: 'absolute',
    left: AXIS_WIDTH + PLOT_INSET,
    right: PLOT_INSET,
    bottom: 0,
    height: typography.caption.lineHeight,
  },
  xLabel: { position: 'absolute', width: X_LABEL_WIDTH, marginLeft: -X_LABEL_WIDTH / 2 },
});
