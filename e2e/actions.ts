import { expect } from '@playwright/test';

import { TEST_API_PORT } from '../dev/scripts/webBuild';

export const LOOKUP_URL = new RegExp(`:${TEST_API_PORT}/vehicle/`);

/** Screens beneath the top one stay in the page, hidden, so locators are limited to what is visible. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function expectText(page, text) {
  await expect(findText(page, text).first()).toBeVisible();
}

export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressButton(page, name) {
  await findButton(page, name).last().click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function submitSearch(page, text) {
  await page.goto('/');
  await page.getByLabel('Registration').fill(text);
  await pressButton(page, 'Check');
}

export async function openReport(page, registration) {
  await submitSearch(page, registration);
  await expectText(page, 'MOT tests');
}

/** Searches each registration, then opens History. */
export async function fillHistory(page, registrations) {
  for (const registration of registrations) await openReport(page, registration);
  await page.goto('/history');
  await expect(findHistoryRows(page)).toHaveCount(registrations.length);
}

export function findHistoryRows(page) {
  return findButton(page, /Checked/);
}

/** Returns an array that receives the registration of each lookup request. */
export function recordLookups(page) {
  const registrations = [];
  page.on('request', (request) => {
    if (LOOKUP_URL.test(request.url())) registrations.push(request.url().split('/').at(-1));
  });
  return registrations;
}

/** Passes each lookup's real body through `editBody`, which changes it in place. */
export async function editLookups(page, editBody) {
  await page.route(LOOKUP_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    editBody(json);
    await route.fulfill({ response, json });
  });
}

/** Answers lookups with the backend's reply for `registration`, whichever plate was requested. */
export async function redirectLookups(page, registration, routeOptions) {
  await page.route(
    LOOKUP_URL,
    (route) => route.continue({ url: new URL(registration, route.request().url()).href }),
    routeOptions,
  );
}
