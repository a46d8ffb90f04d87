import { describe, expect, it } from 'vitest';

import { buildAnalysis, buildAnnualTests, buildDefect } from '../../../packages/shared/test/builders';
import { buildCalendarFile } from '../lib/reminders/calendarFile';
import { renderReportHtml } from '../lib/sharing/reportHtml';

describe('the printable report', () => {
  it('escapes markup in every provider text', () => {
    const markup = '<img src=x onerror="alert(1)">';
    const textFields = ['make', 'model', 'colour', 'fuelType', 'euroStatus', 'wheelplan', 'typeApproval'];
    const html = renderReportHtml(
      buildAnalysis({
        vehicle: Object.fromEntries(textFields.map((field) => [field, markup])),
        tests: buildAnnualTests([
          [50_000, { testNumber: markup, defects: [buildDefect('Advisory', markup)] }],
        ]),
      }),
    );
    expect(html).not.toMatch(/<img/i);
    expect(html).toContain('&lt;img src=x onerror=&quot;alert(1)&quot;&gt;');
  });

  it('holds both charts, every test, the date checked and the credits', () => {
    const html = renderReportHtml(
      buildAnalysis({
        tests: buildAnnualTests(Array.from({ length: 28 }, (_, index) => 1000 + index * 7000)),
      }),
    );
    expect([html.match(/<svg/g).length, html.match(/Test number/g).length]).toEqual([2, 28]);
    expect(html).toMatch(/Checked 8 Jan 2027, 12:00.*Open Government Licence.*Car Control/s);
  });

  it('says that it cannot tell when the MOT half is unavailable', () => {
    expect(renderReportHtml(buildAnalysis({ motAvailable: false }))).toContain(
      'We cannot tell, because the MOT history could not be fetched.',
    );
  });
});

describe('the calendar file', () => {
  const reminder = {
    registration: 'AB12CDE',
    type: 'MOT',
    vehicleLabel: 'Ford Focus',
    dueDate: '2027-06-30',
    fireAt: '2027-06-16T08:00:00.000Z',
  };
  const listLines = (overrides) =>
    buildCalendarFile({ ...reminder, ...overrides })
      .replace(/\r\n[ \t]/g, '')
      .split(/\r\n|\r|\n/);

  it('is an all-day event with an alarm at the fire time', () => {
    expect(listLines()).toEqual(
      expect.arrayContaining([
        'DTSTART;VALUE=DATE:20270630',
        'DTEND;VALUE=DATE:20270701',
        `TRIGGER:-PT${(14 * 24 - 9) * 60}M`,
      ]),
    );
  });

  it('puts the alarm after the start of the day when there are no lead days', () => {
    expect(listLines({ fireAt: '2027-06-30T08:00:00.000Z' })).toContain('TRIGGER:PT540M');
  });

  it('keeps its id when the date moves', () => {
    expect(listLines({ dueDate: '2028-06-30' })).toContain('UID:AB12CDE-MOT@platetale');
  });

  it.each(['\n', '\r\n', '\r'])('keeps commas, semicolons and the line break %j as text', (lineBreak) => {
    expect(listLines({ vehicleLabel: `Ford, Focus;${lineBreak}END:VEVENT` })).toContain(
      String.raw`DESCRIPTION:Ford\, Focus\;\nEND:VEVENT\nMOT due on Wednesday 30 June 2027`,
    );
  });
});
