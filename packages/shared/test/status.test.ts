import { describe, expect, it } from 'vitest';

import { buildAnalysis, buildDefect, buildFailure, buildPass } from './builders';

describe('the MOT card', () => {
  const getStatus = (reportParts, options) => buildAnalysis(reportParts, options).motStatus;
  const currentPass = buildPass('2026-06-10', 50_000);

  it.each([
    ['2027-02-08', '31 days left', 'good'],
    ['2027-02-07', '30 days left', 'caution'],
    ['2027-01-09', '1 day left', 'caution'],
    ['2027-01-08', 'Expires today', 'caution'],
    ['2027-01-07', 'Overdue by 1 day', 'bad'],
  ])('reads an expiry of %s as "%s"', (expiryDate, text, tone) => {
    expect(getStatus({ tests: [buildPass('2026-01-01', 1, { expiryDate })] })).toMatchObject({
      countdown: { text },
      tone,
    });
  });

  it.each([
    ['Major', 'caution'],
    ['Dangerous', 'bad'],
  ])('is not green after a %s failure while a certificate runs', (type, tone) => {
    const status = getStatus({
      tests: [
        currentPass,
        buildFailure('2026-12-01', 53_000, { defects: [buildDefect(type, 'Brake pipe')] }),
      ],
    });
    expect(status.tone).toBe(tone);
    expect(status.details[1]).toMatch(/^Failed its latest test on 1 Dec 2026/);
  });

  it.each([
    [undefined, '1 Mar 2028'],
    ['2029-02-28', '28 Feb 2029'],
  ])("dates a first MOT when DVSA's date is %s", (firstMotDueDate, expected) => {
    expect(getStatus({ vehicle: { firstUsedDate: '2025-03-01', firstMotDueDate } })).toMatchObject({
      label: 'Not yet due',
      details: [`First MOT due ${expected}`],
    });
  });

  it('does not call an old vehicle with no tests overdue', () => {
    expect(getStatus({}).label).toBe('No details');
  });

  it('says that a lapsed vehicle over 40 years old may be exempt', () => {
    const status = getStatus({
      vehicle: { firstUsedDate: '1980-01-01' },
      tests: [buildPass('2017-06-01', 1)],
    });
    expect([status.label, status.countdown]).toEqual(['May be exempt', undefined]);
  });

  it('says that a date which passed after the fetch may have been renewed', () => {
    expect(getStatus({ tests: [currentPass] }, { today: '2027-07-01' }).details).toContain(
      'It may have been renewed since this check.',
    );
  });

  it("reads Unavailable when the MOT half failed, despite DVLA's expiry", () => {
    expect(getStatus({ motAvailable: false, vehicle: { motExpiryDate: '2027-06-01' } }).label).toBe(
      'Unavailable',
    );
  });
});

describe('the tax card', () => {
  it.each([
    [{ taxStatus: 'SORN' }, 'SORN', 'caution', undefined],
    [{ taxStatus: 'Untaxed', taxDueDate: '2026-01-01' }, 'Untaxed', 'bad', undefined],
    [{ taxStatus: 'Untaxed', notTaxedForRoadUse: true }, 'Not Taxed for on Road Use', 'neutral', undefined],
    [{ taxDueDate: '2027-01-08' }, 'Due', 'caution', 'Due today'],
    [{ taxDueDate: '2027-06-01' }, 'Taxed', 'good', '144 days left'],
  ])('describes %j', (vehicle, ...expected) => {
    const { label, tone, countdown, details } = buildAnalysis({ vehicle }).taxStatus;
    expect([label, tone, countdown?.text]).toEqual(expected);
    expect(details).toContain('Tax does not pass to a buyer.');
  });

  it("links to GOV.UK's check when the backend has no DVLA key", () => {
    const providers = { mot: { outcome: 'found' }, tax: { outcome: 'not-configured' } };
    expect(buildAnalysis({ taxAvailable: false, providers }).taxStatus).toMatchObject({
      label: 'Unavailable',
      link: { url: 'https://www.gov.uk/check-vehicle-tax' },
    });
  });
});
