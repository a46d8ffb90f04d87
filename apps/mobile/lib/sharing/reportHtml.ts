import {
  buildOdometerChart,
  buildYearChart,
  describeEmptyDefectList,
  describeFirstTimePasses,
  formatComparison,
  formatCount,
  formatDate,
  formatDefectText,
  formatDistance,
  formatFailureRate,
  formatInstant,
  formatRegistration,
  formatTestDate,
  formatVehicleLabel,
  getDefectTag,
  groupDefects,
  listHeaderLines,
  listSpecifications,
  listTestFacts,
  NATIONAL_FIGURES_CREDIT,
  NOT_ENOUGH_DATA,
  OPEN_GOVERNMENT_LICENCE,
  SEVERITY_STYLES,
  UNCHECKED_RISKS_NOTE,
  type DistanceUnit,
  type DueStatus,
  type Finding,
  type HistoryTest,
  type LabelledValue,
  type ReportAnalysis,
} from '@platetale/shared';
import html from 'html-template-tag';

import { renderOdometerChart, renderYearChart } from './chartSvg';
import { PRINT_STYLESHEET } from './printStyles';

// The html tag escapes `${text}`. It inserts `$${markup}` and arrays unescaped, so those take only rendered markup.

function renderFacts(facts: LabelledValue[]): string {
  const rows = facts.map(
    ({ label, value, tone = '' }) =>
      html`<div class="row spread">
        <span class="neutral">${label}</span><b class="${tone}">${value}</b>
      </div>`,
  );
  return html`<div class="facts">${rows}</div>`;
}

function renderCard(title: string, headline: string, details: string[], tone = ''): string {
  const lines = details.map((detail) => html`<p class="neutral">${detail}</p>`);
  return html`<div class="card">
    <p class="neutral">${title}</p>
    <h3 class="${tone}">${headline}</h3>
    ${lines}
  </div>`;
}

function renderStatus(title: string, { label, countdown, details, tone }: DueStatus): string {
  return renderCard(title, countdown ? `${label} · ${countdown.text}` : label, details, tone);
}

function renderSummary({ history, summary }: ReportAnalysis): string {
  if (!history.available) return renderCard('MOT tests', 'Unavailable', []);
  if (summary.testCount === 0) return renderCard('MOT tests', 'No tests recorded', []);
  return renderCard(
    'MOT tests',
    `${formatCount(summary.testCount, 'test')} · ${formatFailureRate(summary)} failed`,
    [
      `${formatCount(summary.passCount, 'pass', 'passes')} and ${formatCount(summary.failureCount, 'failure')}`,
      describeFirstTimePasses(summary),
    ],
  );
}

function renderFinding({ severity, title, detail, sellerQuestion }: Finding): string {
  const { label, tone } = SEVERITY_STYLES[severity];
  return html`<div class="row">
    <h3><span class="${tone}">${label}</span> · ${title}</h3>
    <p>${detail}</p>
    <p class="neutral">Ask the seller: ${sellerQuestion}</p>
  </div>`;
}

function renderChart(title: string, svg: string | undefined): string {
  return svg
    ? html`<div class="card">
        <p class="neutral">${title}</p>
        $${svg}
      </div>`
    : '';
}

function renderMileage({ history, mileage, vehicle, options, similarCars }: ReportAnalysis): string {
  const { latestReading, lifetime, lastYear, caveats } = mileage;
  const { unit } = options;
  if (!latestReading)
    return html`<p class="neutral">${history.available ? NOT_ENOUGH_DATA : 'Unavailable'}</p>`;

  const yearChart = buildYearChart(mileage, options);
  const odometerChart = buildOdometerChart(mileage, vehicle, options);
  const facts = renderFacts([
    {
      label: `Reading on ${formatDate(latestReading.date, 'short')}`,
      value: formatDistance(latestReading.miles, unit),
    },
    { label: 'Against average for its age', value: lifetime ? formatComparison(lifetime) : NOT_ENOUGH_DATA },
    { label: 'Last 12 months', value: lastYear ? formatDistance(lastYear.miles, unit) : NOT_ENOUGH_DATA },
    { label: 'Yearly average', value: formatDistance(options.baselineAnnualMiles, unit) },
  ]);
  const charts = [
    renderChart(`Distance per year (${unit}). Dashed: average`, yearChart && renderYearChart(yearChart)),
    renderChart(`Odometer (${unit}). Dashed: expected`, odometerChart && renderOdometerChart(odometerChart)),
  ];
  const notes = [
    ...caveats.map(({ text, tone }) => html`<p class="${tone}">${text}</p>`),
    ...similarCars.map(
      ({ sentence, reference }) => html`<p>${sentence} ${reference.label}: ${reference.text}.</p>`,
    ),
  ];
  return html`${[facts, ...notes]}
    <div class="columns">${charts}</div>`;
}

function renderSpecification({ vehicle, emissionZones, yearlyTax }: ReportAnalysis): string {
  const estimates = [emissionZones?.london, yearlyTax && { label: 'Yearly tax', value: yearlyTax.text }];
  return renderFacts([...estimates.filter((fact) => fact !== undefined), ...listSpecifications(vehicle)]);
}

function renderTest(test: HistoryTest, unit: DistanceUnit): string {
  const facts = listTestFacts(test, unit).map(({ label, value }) => `${label}: ${value}`);
  const items = groupDefects(test.defects).flatMap(({ name, defects }) =>
    defects.map(
      (defect) =>
        html`<li>
          <b>${(name === 'Other' && getDefectTag(defect)) || name}:</b> ${formatDefectText(defect)}
        </li>`,
    ),
  );
  const defectList =
    items.length > 0
      ? html`<ul>
          ${items}
        </ul>`
      : html`<p>${describeEmptyDefectList(test)}</p>`;
  const resultText = test.isExtension ? 'Extended without a test' : test.result;
  return html`<div class="row">
    <h3>
      ${formatTestDate(test)} ·
      <span class="${test.result === 'Passed' ? 'good' : 'bad'}">${resultText}</span>
    </h3>
    <p class="neutral">${facts.join(' · ')}</p>
    $${defectList}
  </div>`;
}

/** Renders the printable report. It takes no note, so a private note cannot reach the file. */
export function renderReportHtml(analysis: ReportAnalysis): string {
  const { vehicle, history, findings, verdict, options } = analysis;
  const plateText = formatRegistration(vehicle.registration);
  const cards = [
    renderStatus('MOT', analysis.motStatus),
    renderStatus('Tax', analysis.taxStatus),
    renderSummary(analysis),
  ];
  const verdictRows = verdict
    ? [
        html`<div class="row">
          <h3>${verdict.title}</h3>
          <p>${verdict.detail}</p>
        </div>`,
      ]
    : [];
  const testRows = history.tests.map((test) => renderTest(test, options.unit));
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>PlateTale report for ${plateText}</title>
        ${['<style>', PRINT_STYLESHEET, '</style>']}
      </head>
      <body>
        <div class="spread">
          <span class="plate">${plateText}</span>
          <p class="neutral"><b>PlateTale</b> · Checked ${formatInstant(analysis.checkedAtMs)}</p>
        </div>
        <h1>${formatVehicleLabel(vehicle)}</h1>
        <p class="neutral">${listHeaderLines(vehicle, options.today).join(' · ')}</p>
        <div class="columns">${cards}</div>
        <h2>What to know</h2>
        ${[...findings.map(renderFinding), ...verdictRows]}
        <section class="unbroken">
          <h2>Mileage</h2>
          $${renderMileage(analysis)}
        </section>
        <section class="unbroken">
          <h2>Emissions and spec</h2>
          $${renderSpecification(analysis)}
        </section>
        ${testRows.length > 0 ? ['<h2>MOT tests</h2>', ...testRows] : []}
        <footer class="neutral">
          <p>Days left and age are as of ${formatDate(options.today)}. ${UNCHECKED_RISKS_NOTE}</p>
          <p>MOT history: DVSA. Tax details: DVLA. ${OPEN_GOVERNMENT_LICENCE.label}</p>
          <p>Similar cars: ${NATIONAL_FIGURES_CREDIT.label}, ${NATIONAL_FIGURES_CREDIT.url}, CC BY 4.0.</p>
        </footer>
      </body>
    </html>`;
}
