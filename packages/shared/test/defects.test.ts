import { expect, it } from 'vitest';

import { defectSystem, describeDefectContext } from '../src';
import { buildAnalysis, buildDefect, buildFailure, buildPass } from './builders';

it.each([
  ['brakes', 'Anti-lock braking system warning lamp stays on'],
  ['brakes', 'handbrake travel a bit long'],
  ['brakes', 'Brake pipe corroded where it passes the subframe'],
  ['lights', 'High level BRAKE LIGHT out'],
  ['lights', 'Registration plate lamp dim'],
  ['tyres', 'screw in n/s/r tyre'],
  ['tyres', 'Offside Road wheel cracked'],
  ['suspension', 'Nearside Wheel bearing rough when rotated'],
  ['suspension', 'light misting on both shock absorbers'],
  ['suspension', 'Front Sub-frame bush split'],
  ['steering', 'Track rod end ball joint dust cover split'],
  ['visibility', 'Door mirror glass cracked'],
  ['exhaust', 'Engine MIL stays lit'],
  ['exhaust', 'Exhaust bracket corroded next to sub-frame'],
  ['structure', 'Seat belt anchorage prescribed area holed by corrosion'],
  ['structure', 'Suspension component corroded, rear subframe'],
  ['drivetrain', 'Outer CV boot split'],
  ['safety', 'Drivers airbag warning lamp on'],
  ['other', 'Horn weak'],
  ['other', ''],
])('classifies as %s: %s', (expected, text) => {
  expect(defectSystem(text)).toBe(expected);
});

const analysis = buildAnalysis({
  tests: [
    buildPass('2024-06-01', 1, {
      defects: [
        buildDefect('Advisory', 'Rear Brake binding slightly'),
        buildDefect('Advisory', 'Child seat fitted'),
      ],
    }),
    buildPass('2025-06-01', 2, { defects: [buildDefect('Advisory', 'Offside Rear Brake binding slightly')] }),
    buildFailure('2026-06-01', 3, { defects: [buildDefect('Fail', 'Nearside Rear Brake binding')] }),
    buildPass('2026-06-02', 3),
  ],
});

it("explains a defect's tag, system, recurrence and terms", () => {
  const { history, defectLog } = analysis;
  expect(describeDefectContext(history.tests[1].defects[0], history, defectLog)).toEqual({
    facts: 'Reason for failure · Brakes · Not listed at the retest · Also listed in 2024',
    terms: 'Nearside is the left, kerb side. Binding: the brake drags when released.',
  });
});

it('marks each system by year and leaves out inspection remarks', () => {
  const rows = analysis.troubleSpots.rows.map(({ system, marksByYear }) => [
    system,
    Object.fromEntries(marksByYear),
  ]);
  expect(rows).toEqual([['brakes', { 2024: 'advised', 2025: 'advised', 2026: 'failed' }]]);
});
