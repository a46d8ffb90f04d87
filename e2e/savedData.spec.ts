import { MS_PER_DAY } from '@platetale/shared';
import { expect, test } from '@playwright/test';

import {
  editLookups,
  expectText,
  fillHistory,
  findHistoryRows,
  LOOKUP_URL,
  openReport,
  pressButton,
  recordLookups,
  redirectLookups,
  submitSearch,
} from './actions';

async function typeNote(page) {
  await openReport(page, 'AB12CDE');
  await pressButton(page, /Add a note/);
  await page.getByLabel('Asking price').fill('£8 995');
  await page.getByLabel('Anything else').fill('Two keys');
}

async function saveNote(page) {
  await typeNote(page);
  await pressButton(page, 'Save');
  await expectText(page, '£8,995');
}

test('a fresh report needs no request from Search', async ({ page }) => {
  const lookups = recordLookups(page);
  await openReport(page, 'AB12CDE');
  await openReport(page, 'AB12CDE');
  expect(lookups).toHaveLength(1);
});

test('History refreshes a report without moving its entry', async ({ page }) => {
  await fillHistory(page, ['AB12CDE', 'XY19ABC']);
  await Promise.all([page.waitForResponse(LOOKUP_URL), findHistoryRows(page).last().click()]);
  await pressButton(page, 'Back');
  await expect(findHistoryRows(page)).toHaveText([/XY19 ABC/, /AB12 CDE/]);
});

for (const [errorPlate, message] of [
  ['ER04NFD', 'No record for this registration'],
  ['ER53OUT', 'The records service is not responding'],
]) {
  test(`"${message}" on refresh is a banner over the saved report`, async ({ page }) => {
    await openReport(page, 'AB12CDE');
    await redirectLookups(page, errorPlate);
    await pressButton(page, 'Refresh');
    await expectText(page, new RegExp(`^${message}. Showing data from`));
    await expect(page.getByLabel('Total tests 6')).toBeVisible();
  });
}

test('a plate that moved to another vehicle says so', async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await editLookups(page, (body) => (body.providers.mot.make = 'AUDI'));
  await pressButton(page, 'Refresh');
  await expectText(page, /This plate has moved to another vehicle. It was on a Ford Focus/);
});

test('days left follow the date while a report is open', async ({ page }) => {
  await page.clock.install();
  await openReport(page, 'AB12CDE');
  await page.clock.fastForward(10.5 * MS_PER_DAY);
  await expect(page.getByLabel('MOT status')).toContainText(/(29|30) days left/);
});

test('a full store shows the report and says that it was not saved', async ({ page }) => {
  await page.addInitScript('Storage.prototype.setItem = () => { throw new Error("Quota exceeded"); }');
  await submitSearch(page, 'AB12CDE');
  await expectText(page, /^Could not save/);
  await expectText(page, 'Ford Focus');
});

test('a note survives Clear cache and a restart', async ({ page }) => {
  await saveNote(page);
  await page.goto('/settings');
  await pressButton(page, /Clear cache/);
  await pressButton(page, 'Clear cache');
  await expectText(page, 'Saved reports removed');
  await page.route(LOOKUP_URL, (route) => route.abort());
  await page.goto('/vehicle/AB12CDE');
  await expectText(page, 'No connection');
  await expectText(page, 'Two keys');
});

test('Undo brings back an entry with its note', async ({ page }) => {
  await saveNote(page);
  await page.goto('/history');
  for (const name of ['Options for AB12 CDE', 'Delete from History', 'Undo']) await pressButton(page, name);
  await expect(findHistoryRows(page)).toContainText('£8,995');
});

test('Clear All says how many notes will go', async ({ page }) => {
  await saveNote(page);
  await page.goto('/history');
  await pressButton(page, 'Clear All');
  await expectText(page, /This deletes 1 search and 1 note/);
  await pressButton(page, 'Clear All');
  await expectText(page, 'No searches yet');
});

test('closing an edited note asks before discarding it', async ({ page }) => {
  await typeNote(page);
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep editing');
  await expect(page.getByLabel('Anything else')).toHaveValue('Two keys');
});

test('the unit and the baseline change the report', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await pressButton(page, /Average annual mileage 11,909 km/);
  await page.getByRole('textbox').fill(' 16 000 ');
  await pressButton(page, 'Save');
  await expectText(page, '16,000 km a year');
  await openReport(page, 'AB12CDE');
  await expect(page.getByLabel('Expected 80,000 km')).toBeVisible();
  await expect(page.getByTestId('report')).not.toContainText(/\d mi(?!nor)/);
});
