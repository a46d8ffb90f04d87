import type { ChartAxis, Explanation } from '@platetale/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, typography } from '../../lib/theme';
import { RowGroup } from '../Card';
import { Text } from '../Text';
import { ExplainedPanel } from './ExplainedPanel';

export const PLOT_HEIGHT = 120;
const AXIS_WIDTH = 36;
const X_LABEL_WIDTH = 44;
const LABEL_HEIGHT = typography.caption.lineHeight;

/** Turns off the library's own axes, whose labels drift from unevenly spaced points. */
export const BARE_CHART_PROPS = {
  height: PLOT_HEIGHT,
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisLabelsHeight: 0,
} as const;

interface ChartFrameProps {
  title: string;
  /** Names the dashed line. */
  legend?: string;
  /** What a screen reader says in place of the drawing. */
  description: string;
  axis: ChartAxis;
  /** `position` runs from 0 to 1 across the plot. */
  xLabels: { text: string; position: number }[];
  footer: ReactNode;
  getExplanation(): Explanation;
  renderPlot(width: number): ReactNode;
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
  const [plotWidth, setPlotWidth] = useState(0);
  const sectionHeight = PLOT_HEIGHT / (axis.labels.length - 1);
  return (
    <RowGroup>
      <ExplainedPanel
        label={title}
        getExplanation={getExplanation}
        accessory={legend && <Text variant="caption" color="muted" aria-hidden>{`- - ${legend}`}</Text>}
      >
        <View accessible role="img" aria-label={`${title}. ${description}`} style={styles.chart}>
          {axis.labels.map((label, index) => (
            <View key={label} style={[styles.gridLine, { top: PLOT_HEIGHT - index * sectionHeight }]}>
              <Text
                variant="caption"
                color="muted"
                align="right"
                allowFontScaling={false}
                style={styles.yLabel}
              >
                {label}
              </Text>
            </View>
          ))}
          {/* A hidden screen measures 0 wide, which must not discard the plot. */}
          <View
            style={styles.plot}
            onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width || plotWidth)}
          >
            {plotWidth > 0 && renderPlot(plotWidth)}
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
  chart: {
    height: PLOT_HEIGHT + LABEL_HEIGHT + spacing.sm,
    marginLeft: AXIS_WIDTH,
    marginRight: spacing.sm,
    marginTop: spacing.sm,
    pointerEvents: 'none',
  },
  plot: { height: PLOT_HEIGHT },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.hairline },
  yLabel: {
    position: 'absolute',
    left: -AXIS_WIDTH - spacing.md,
    top: -LABEL_HEIGHT / 2,
    width: AXIS_WIDTH + spacing.xs,
    height: LABEL_HEIGHT,
  },
  xLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.sm,
    width: X_LABEL_WIDTH,
    height: LABEL_HEIGHT,
    marginLeft: -X_LABEL_WIDTH / 2,
  },
});
