import { text } from 'node:stream/consumers';

import { expect, test } from '@playwright/test';

import { expectText, findButton, openReport, openTab, pressButton } from './actions';

test.beforeEach(async ({ page }) => {
  await openReport(page, 'AB12CDE');
  await pressButton(page, 'Set Reminders');
});

async function reopenSavedReminder(page) {
  for (const name of ['Save', 'Not now', 'Set Reminders']) await pressButton(page, name);
}

test('MOT and tax are set in one trip to the editor', async ({ page }) => {
  await pressButton(page, 'Save');
  await expectText(page, 'MOT reminder saved. Set one for the tax too?');
  await pressButton(page, 'Save');
  await expectText(page, 'Tax reminder saved');
  await page.goto('/reminders');
  await expect(page.getByRole('switch', { checked: true })).toHaveCount(2);
});

test('a past due date blocks saving', async ({ page }) => {
  await page.getByLabel('Due date').fill('2020-01-01');
  await pressButton(page, 'Save');
  await expectText(page, 'This date has passed. Choose today or later.');
  expect(await page.evaluate('standIns.reminderScheduler.pending')).toEqual([]);
});

test('the official date is one tap away after an edit', async ({ page }) => {
  const officialDate = await page.getByLabel('Due date').inputValue();
  await page.getByLabel('Due date').fill('2090-05-15');
  await pressButton(page, /^Use the official date/);
  await expect(page.getByLabel('Due date')).toHaveValue(officialDate);
});

test('the editor shows the fire time and the earliest test date', async ({ page }) => {
  await page.getByLabel('Due date').fill('2090-05-15');
  await pressButton(page, 'One day fewer');
  await expectText(page, 'Tuesday 2 May 2090 at 09:00');
  await expectText(page, /Test it on or after 16 April 2090/);
});

test('denied permission saves the reminder as disabled, with a banner', async ({ page }) => {
  await page.evaluate('standIns.reminderScheduler.isPermissionGranted = false');
  await pressButton(page, 'Save');
  await expectText(page, /Notification permission is denied/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Reminders');
  await expect(page.getByRole('switch')).not.toBeChecked();
  await expect(findButton(page, 'Open Settings')).toBeVisible();
});

test('Delete removes the reminder and its notifications', async ({ page }) => {
  await reopenSavedReminder(page);
  await pressButton(page, 'Delete');
  await expectText(page, 'MOT reminder deleted');
  expect(await page.evaluate('standIns.reminderScheduler.pending')).toEqual([]);
});

test('a reminder is shared as a calendar file', async ({ page }) => {
  await reopenSavedReminder(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /Add to a calendar/),
  ]);
  expect(await text(await download.createReadStream())).toMatch(/UID:AB12CDE-MOT@platetale.*BEGIN:VALARM/s);
});

test('tapping a notification opens its report', async ({ page }) => {
  await page.evaluate('standIns.reminderScheduler.openNotification("XY19ABC")');
  await expectText(page, 'Toyota Yaris');
});
