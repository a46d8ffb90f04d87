import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { expectText, findButton, openReport, pressButton } from './actions';

const LARGE_TEXT_SCALE = 1.6;
const MIN_TARGET_SIZE = 48;

/** Each state is a path, the buttons to press there, and a text that shows it has been reached. */
const STATES = [
  ['/', ['Check'], 'Enter a valid registration'],
  ['/history', [], 'BMW 3 Series'],
  ['/history', ['Compare'], 'Pick 2 to 4 vehicles'],
  ['/history', ['Clear All'], 'Clear your history?'],
  ['/reminders', [], /^MOT due/],
  ['/reminder/AB12CDE', [], 'Delete'],
  ['/settings', [], 'About'],
  ['/settings', [/^Average annual/], 'Save'],
  ['/about', [], 'Data sources'],
  ['/scan', [], 'Capture'],
  ['/scan', ['Capture'], 'Confirm'],
  ['/vehicle/YD56HNB', [], 'MOT tests'],
  ['/vehicle/YD56HNB', [/^London ULEZ/], 'Portsmouth'],
  ['/vehicle/YD56HNB', [/^Add a note/], 'Anything else'],
  ['/vehicle/YD56HNB', [/^Check the advertised/, 'Check'], /^Enter a number/],
  ['/vehicle/YD56HNB', [/1 dangerous, 1 major/], 'Test number'],
  ['/vehicle/YD56HNB/findings', [], 'Ask the seller'],
  ['/vehicle/YD56HNB/system/brakes', [], 'Failed on'],
  ['/vehicle/ER10MOT', [], 'MOT tests'],
  ['/vehicle/ABO6CDE', [], 'Did you mean AB06 CDE?'],
  ['/vehicle/ER15SLW', [], 'ER15 SLW'],
  ['/compare?plates=AB12CDE,YD56HNB,XY19ABC,LK15RXM', [], 'Asking price'],
  ['/unknown', [], 'Page not found'],
];

test.use({
  viewport: { width: 320, height: 640 },
  permissions: ['camera'],
  contextOptions: { reducedMotion: 'reduce' },
});

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallTargets(page) {
  return page
    .locator('button, input, [role=link], [role=tab], [role=switch], [role=radio], [role=checkbox]')
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map((element) => element.outerHTML),
      MIN_TARGET_SIZE,
    );
}

/** Enlarges all text and lists what then passes the screen's edge, outside charts and sideways scrollers. */
function listOverflowingText(page) {
  return page.evaluate((scale) => {
    for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property]?.endsWith('px')) style[property] = `${parseFloat(style[property]) * scale}px`;
      }
    }
    const scrollsSideways = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto]')]
      .filter(
        (element) =>
          element.getBoundingClientRect().right > innerWidth &&
          !element.closest('[role=img]') &&
          !scrollsSideways(element),
      )
      .map((element) => element.textContent);
  }, LARGE_TEXT_SCALE);
}

for (const [path, buttonNames, expectedText] of STATES) {
  test(`${path} showing ${expectedText} is accessible at 320 wide`, async ({ page }) => {
    await openReport(page, 'YD56HNB');
    await openReport(page, 'AB12CDE');
    await pressButton(page, 'Set Reminders');
    await pressButton(page, 'Save');
    await expect(findButton(page, 'Not now')).toBeVisible();

    await page.goto(path);
    for (const name of buttonNames) await pressButton(page, name);
    await expectText(page, expectedText);

    expect.soft(await listSeriousViolations(page)).toEqual([]);
    expect.soft(await listSmallTargets(page)).toEqual([]);
    expect.soft(await listOverflowingText(page)).toEqual([]);
  });
}
