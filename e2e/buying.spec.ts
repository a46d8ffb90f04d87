import { MS_PER_DAY } from '@platetale/shared';
import { expect, test } from '@playwright/test';

import {
  editLookups,
  expectText,
  fillHistory,
  findButton,
  LOOKUP_URL,
  openReport,
  pressButton,
} from './actions';

test('a finding leads to the test behind it', async ({ page }) => {
  await openReport(page, 'LK15RXM');
  await pressButton(page, /^Possible mileage discrepancy/);
  await expectText(page, /^Was the instrument panel replaced/);
  await page.getByRole('link').first().click();
  await expectText(page, '62,750 mi');
});

test("a trouble spot opens that system's defects", async ({ page }) => {
  await openReport(page, 'LK15RXM');
  await pressButton(page, /^Brakes:/);
  await expectText(page, /Brake pads wearing thin/);
});

for (const [figure, expected] of [
  [/5\.0 years old/, '5.0 years'],
  ['40 days left', '40 days left'],
  ['Latest reading', '37,000 mi'],
  [/^Passed first time/, '33.3%'],
  [/^Yearly tax/, 'About £200'],
]) {
  test(`${figure} opens a sheet with the vehicle's own numbers`, async ({ page }) => {
    await openReport(page, 'AB12CDE');
    await pressButton(page, figure);
    await expect(page.getByRole('dialog')).toContainText(expected);
  });
}

test('an advertised mileage below the last reading is called out', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await pressButton(page, /^Check the advertised mileage/);
  await page.getByRole('textbox').fill('42k');
  await pressButton(page, 'Check');
  await expectText(page, /That is 8,000 mi less than the MOT recorded/);
});

test('four cars are compared with the backend unreachable', async ({ page }) => {
  await fillHistory(page, ['AB12CDE', 'XY19ABC', 'LK15RXM', 'RFZ4821']);
  await page.route(LOOKUP_URL, (route) => route.abort());
  await pressButton(page, 'Compare');
  for (let index = 0; index < 4; index += 1) await page.getByRole('checkbox').nth(index).click();
  await pressButton(page, 'Compare 4 vehicles');
  await expect(
    page.getByLabel('Serious findings. RFZ 4821: Cannot tell. LK15 RXM: 1. XY19 ABC: None. AB12 CDE: None'),
  ).toBeVisible();
  await pressButton(page, /^XY19 ABC/);
  await expect(page.getByLabel('Total tests 5')).toBeVisible();
});

test('a comparison says which reports are old or missing', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await page.clock.setFixedTime(Date.now() + 3 * MS_PER_DAY);
  await page.goto('/compare?plates=ab12%20cde,XY19ABC');
  await expect(findButton(page, /^AB12 CDE Ford Focus Checked \d/)).toBeVisible();
  await expect(findButton(page, /^XY19 ABC Not saved/)).toBeVisible();
});

test('the shared report shows markup as text and leaves the note out', async ({ page }) => {
  await editLookups(page, (body) => (body.tests[0].defects[0].text = '<h1>Worn</h1> & torn'));
  await openReport(page, 'AB12CDE');
  await pressButton(page, /Add a note/);
  await page.getByLabel('Anything else').fill('Offer less');
  await pressButton(page, 'Save');
  const [printPage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Share as PDF')]);
  await expect(printPage.locator('body')).toContainText('<h1>Worn</h1> & torn');
  await expect(printPage.locator('body')).not.toContainText('Offer less');
});
