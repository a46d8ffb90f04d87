import { expect, test } from '@playwright/test';

import { expectText, findButton, pressButton } from './actions';

test.use({ permissions: ['camera'] });

async function captureText(page, text) {
  await page.evaluate((lines) => (window.standIns.plateReader.lines = lines), [{ text }]);
  await pressButton(page, 'Capture');
}

test('another reading is one tap away, and Confirm fills Search', async ({ page }) => {
  await page.goto('/scan');
  await captureText(page, 'A812 CDE');
  await pressButton(page, 'AB12 CDE');
  await pressButton(page, 'Confirm');
  await expectText(page, 'Ford Focus');
  await pressButton(page, 'Back');
  await expect(page.getByRole('textbox')).toHaveValue('AB12 CDE');
});

test('unreadable text prompts a rescan, with the preview running', async ({ page }) => {
  await page.goto('/scan');
  await captureText(page, '');
  await expectText(page, /^No plate could be read/);
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('the preview pauses for the review and runs again on Rescan', async ({ page }) => {
  await page.goto('/scan');
  await captureText(page, 'AB12 CDE');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await pressButton(page, 'Rescan');
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
});

test('a chosen photo is read', async ({ page }) => {
  await page.goto('/scan');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a photo'),
  ]);
  await chooser.setFiles({ name: 'advert.png', mimeType: 'image/png', buffer: await page.screenshot() });
  await expect(page.getByRole('textbox')).toHaveValue('XY19 ABC');
});

test('a camera that does not start offers the other ways in', async ({ page }) => {
  await page.addInitScript(
    'navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("No camera", "NotFoundError"))',
  );
  await page.goto('/scan');
  await expectText(page, 'The camera did not start');
  await expect(findButton(page, 'Choose a photo')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeEditable();
});
