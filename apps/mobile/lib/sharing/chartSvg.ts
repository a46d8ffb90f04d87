import type { ChartAxis, OdometerChart, YearChart } from '@platetale/shared';

import { PRINT_TONES } from './printStyles';

// Only numbers and constants are interpolated in this module, so nothing needs escaping.
const PLOT = { left: 36, top: 8, width: 270, height: 110 };
const DATA_COLOR = '#C99700';
const MAX_BAR_WIDTH = 28;

function toX(position: number): number {
  return PLOT.left + position * PLOT.width;
}

function toY(value: number, axis: ChartAxis): number {
  return PLOT.top + PLOT.height * (1 - value / axis.maxValue);
}

function renderYearLabel(year: number, position: number): string {
  return `<text x="${toX(position)}" y="${PLOT.top + PLOT.height + 15}" text-anchor="middle">${year}</text>`;
}

function renderDashedLine(startY: number, endY: number): string {
  return `<path d="M${toX(0)} ${startY}L${toX(1)} ${endY}" stroke="#111827" stroke-dasharray="4 4"/>`;
}

function renderFrame(axis: ChartAxis, elements: string[]): string {
  const gridLines = axis.labels.map((label, index) => {
    const y = toY((axis.maxValue * index) / (axis.labels.length - 1), axis);
    return `<path d="M${toX(0)} ${y}H${toX(1)}" stroke="#E4E8EF"/><text x="${PLOT.left - 7}" y="${y + 3}" text-anchor="end">${label}</text>`;
  });
  return `<svg viewBox="0 0 322 138" fill="${PRINT_TONES.neutral}">${[...gridLines, ...elements].join('')}</svg>`;
}

export function renderYearChart({ axis, bars, averageValue, labelStep }: YearChart): string {
  const barWidth = Math.min(MAX_BAR_WIDTH, (PLOT.width / bars.length) * 0.6);
  const baseY = toY(0, axis);
  const elements = bars.flatMap(({ year, position, value = 0, flagTone }, index) => {
    const x = toX(position);
    const y = toY(value, axis);
    return [
      `<rect x="${x - barWidth / 2}" y="${y}" width="${barWidth}" height="${baseY - y}" rx="2" fill="${DATA_COLOR}"/>`,
      flagTone ? `<circle cx="${x}" cy="${baseY - 9}" r="7" fill="${PRINT_TONES[flagTone]}"/>` : '',
      flagTone ? `<text x="${x}" y="${baseY - 5.5}" text-anchor="middle" fill="#fff">!</text>` : '',
      index % labelStep === 0 ? renderYearLabel(year, position) : '',
    ];
  });
  return renderFrame(axis, [...elements, renderDashedLine(toY(averageValue, axis), toY(averageValue, axis))]);
}

export function renderOdometerChart({ axis, points, yearLabels }: OdometerChart): string {
  const expectedStart = points[0]?.expectedValue;
  const expectedEnd = points.at(-1)?.expectedValue;
  const coordinates = points.map(({ position, value }) => `${toX(position)},${toY(value, axis)}`);
  return renderFrame(axis, [
    expectedStart === undefined || expectedEnd === undefined
      ? ''
      : renderDashedLine(toY(expectedStart, axis), toY(expectedEnd, axis)),
    `<polyline points="${coordinates.join(' ')}" fill="none" stroke="${DATA_COLOR}" stroke-width="2"/>`,
    ...points.map(
      ({ position, value, flagTone }) =>
        `<circle cx="${toX(position)}" cy="${toY(value, axis)}" r="${flagTone ? 4 : 2.2}" fill="${flagTone ? PRINT_TONES[flagTone] : DATA_COLOR}"/>`,
    ),
    ...yearLabels.map(({ year, position }) => renderYearLabel(year, position)),
  ]);
}
