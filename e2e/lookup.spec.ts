import { expect, test } from '@playwright/test';

import {
  expectText,
  findButton,
  LOOKUP_URL,
  openReport,
  pressButton,
  recordLookups,
  redirectLookups,
  submitSearch,
} from './actions';

test('a plate with no record is not added to History', async ({ page }) => {
  await submitSearch(page, 'ER04NFD');
  await expectText(page, 'No record for this registration');
  await page.goto('/history');
  await expectText(page, 'No searches yet');
});

test('a mistyped look-alike is offered its correction', async ({ page }) => {
  await submitSearch(page, 'ABI2CDE');
  await pressButton(page, 'Did you mean AB12 CDE?');
  await expectText(page, 'Ford Focus');
});

test('a 429 is retried once', async ({ page }) => {
  const lookups = recordLookups(page);
  await submitSearch(page, 'ER29THR');
  await expectText(page, 'Too many checks, try again shortly');
  expect(lookups).toHaveLength(2);
});

test('a stalled lookup shows the skeleton and then Retry', async ({ page }) => {
  await submitSearch(page, 'ER15SLW');
  await expect(page.getByLabel('Loading the report')).toBeVisible();
  await expect(findButton(page, 'Retry')).toBeVisible({ timeout: 30_000 });
  await expectText(page, 'The check timed out');
});

test('Retry recovers from an outage', async ({ page }) => {
  await redirectLookups(page, 'ER53OUT', { times: 1 });
  await submitSearch(page, 'AB12CDE');
  await expectText(page, 'The records service is not responding');
  await pressButton(page, 'Retry');
  await expectText(page, 'Ford Focus');
});

test('"No connection" loads by itself when the device reconnects', async ({ page, context }) => {
  await page.goto('/');
  await page.getByLabel('Registration').fill('AB12CDE');
  await context.setOffline(true);
  await pressButton(page, 'Check');
  await expectText(page, 'No connection');
  await context.setOffline(false);
  await expectText(page, 'Ford Focus');
});

test('"No connection" loads by itself when a dead connection recovers', async ({ page }) => {
  await page.route(LOOKUP_URL, (route) => route.abort(), { times: 1 });
  await submitSearch(page, 'AB12CDE');
  await expectText(page, 'No connection');
  await expectText(page, 'Ford Focus');
});

for (const [registration, failedHalf, otherHalf] of [
  ['ER10MOT', 'MOT', 'Tax'],
  ['ER10TAX', 'Tax', 'MOT'],
]) {
  test(`a failed ${failedHalf} half reads Unavailable beside the other`, async ({ page }) => {
    await openReport(page, registration);
    await expect(page.getByLabel(`${failedHalf} status`)).toContainText('Unavailable');
    await expect(page.getByLabel(`${otherHalf} status`)).toContainText(/\d+ days left/);
  });
}
