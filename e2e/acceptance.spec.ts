import { addToDate, toUkDate, toUkInstant } from '@platetale/shared';
import { expect, test } from '@playwright/test';

import {
  editLookups,
  expectText,
  fillHistory,
  findButton,
  findHistoryRows,
  findText,
  openReport,
  openTab,
  pressButton,
  recordLookups,
  submitSearch,
} from './actions';

test('1. a fresh install shows both empty states', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'History');
  await expectText(page, 'No searches yet');
  await openTab(page, 'Reminders');
  await expectText(page, /Reminders are set from a report/);
});

test('2. input is normalised', async ({ page }) => {
  const lookups = recordLookups(page);
  await openReport(page, 'ab12 cde');
  await expectText(page, 'Ford Focus');
  expect(lookups).toEqual(['AB12CDE']);
});

test('3. invalid input sends no request', async ({ page }) => {
  const lookups = recordLookups(page);
  await submitSearch(page, '!!');
  await expectText(page, 'Enter a valid registration');
  expect(lookups).toEqual([]);
});

test('4. the summary shows the failure rate', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  for (const figure of ['Total tests 6', 'Passes 4', 'Failures 2', 'Failure rate 33.3%'])
    await expect(page.getByLabel(figure)).toBeVisible();
});

test('5. mileage is compared with the average', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await expect(page.getByLabel('Expected 37,000 mi')).toBeVisible();
  await expectText(page, 'High · 135%');
});

test('6. a falling reading is flagged on the summary and the chart', async ({ page }) => {
  await editLookups(page, (body) => {
    body.tests = [38_000, 40_000].map((odometerValue, index) => ({ ...body.tests[index], odometerValue }));
  });
  await openReport(page, 'XY19ABC');
  await expectText(page, /^Possible mileage discrepancy in \d{4}$/);
  await expect(findText(page, 'Possible mileage discrepancy')).toHaveCount(2);
});

test('7. Test Detail groups the defects', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await pressButton(page, /1 major, 2 advisories/);
  await expect(page.getByRole('group', { name: 'Major' })).toContainText(
    /Major \(1\).*Service brake binding/,
  );
  await expect(page.getByRole('group', { name: 'Advisory' })).toContainText(
    /Advisory \(2\).*Tyre worn.*Suspension arm/,
  );
});

test('8. a reminder is scheduled 26 days ahead at 09:00', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  for (const name of ['Set Reminders', 'Save', 'Not now', 'Back']) await pressButton(page, name);
  await openTab(page, 'Reminders');
  await expect(findButton(page, /AB12 CDE Ford Focus MOT due .* 40 days left 14 days before/)).toBeVisible();
  const [notification] = await page.evaluate('standIns.reminderScheduler.pending');
  expect(notification.fireAtMs).toBe(toUkInstant(addToDate(toUkDate(Date.now()), 26, 'day'), '09:00'));
});

test('9. a saved report opens offline with a banner', async ({ page, context }) => {
  await fillHistory(page, ['AB12CDE']);
  await context.setOffline(true);
  await findHistoryRows(page).click();
  await expectText(page, /^Offline – data from \d+ \w+ \d{4}, \d\d:\d\d$/);
  await expectText(page, 'High · 135%');
});

test('10. denied camera permission offers Settings and manual entry', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/');
  await pressButton(page, 'Scan Plate');
  await expectText(page, 'Camera access is off');
  await expect(findButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Registration' })).toBeEditable();
});

test('11. a scan searches only after Confirm', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  const lookups = recordLookups(page);
  await page.goto('/');
  await pressButton(page, 'Scan Plate');
  await pressButton(page, 'Capture');
  await expect(page.getByRole('textbox')).toHaveValue('XY19 ABC');
  expect(lookups).toEqual([]);
  await pressButton(page, 'Confirm');
  await expectText(page, 'Toyota Yaris');
  expect(lookups).toEqual(['XY19ABC']);
});

test('12. a swiped entry stays deleted after a restart', async ({ page }) => {
  await fillHistory(page, ['AB12CDE', 'XY19ABC', 'LK15RXM']);
  const { y } = await findHistoryRows(page).nth(1).boundingBox();
  await page.mouse.move(280, y + 30);
  await page.mouse.down();
  await page.mouse.move(80, y + 30, { steps: 15 });
  await page.mouse.up();
  await pressButton(page, 'Delete XY19 ABC');
  await expectText(page, 'XY19 ABC deleted');
  await page.reload();
  await expect(findHistoryRows(page)).toHaveText([/LK15 RXM/, /AB12 CDE/]);
});
