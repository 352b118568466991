const path = require('node:path');

const { AxeBuilder } = require('@axe-core/playwright');

const { ROOT_DIRECTORY } = require('../../dev/scripts/backendProcess');
const { expect } = require('../support');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local', 'screenshots');
const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
// Shows the whole of a screen that scrolls.
const TALL_PHONE = { width: 390, height: 1900 };
const LARGE_TEXT_SCALE = 2;

/**
 * Runs in the page. Scales text as a phone's font size setting does, which react-native-web has no equivalent of.
 * The limits that a phone would apply are read from the props of the nearest React components.
 */
function scaleText(scale) {
  function getScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return scale;
  }

  const elements = [...document.querySelectorAll('[dir="auto"]')];
  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      element,
      fontSize: parseFloat(fontSize),
      lineHeight: parseFloat(lineHeight),
      style: element.style.cssText,
    };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const factor = Math.min(scale, getScaleLimit(element));
    Object.assign(element.style, { fontSize: `${fontSize * factor}px`, lineHeight: `${lineHeight * factor}px` });
  }
  return () => measurements.forEach(({ element, style }) => (element.style.cssText = style));
}

async function saveScreenshot(page, name, viewport, { suffix = '', fullPage }) {
  await page.setViewportSize(viewport);
  // A resize reaches React through layout events, which take a few frames to settle.
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) await new Promise(requestAnimationFrame);
  });
  const directory = `${viewport.width}x${viewport.height}${suffix}`;
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, directory, `${name}.png`),
    animations: 'disabled',
    fullPage,
  });
}

async function checkAccessibility(page, name) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `serious axe-core findings on ${name}`).toEqual([]);
}

/** Captures a hosted page or an email at both phone sizes, and checks it with axe-core. */
async function capturePage(page, name) {
  await saveScreenshot(page, name, SMALL_PHONE, { fullPage: true });
  await saveScreenshot(page, name, LARGE_PHONE, { fullPage: true });
  await checkAccessibility(page, name);
}

async function captureEmail(page, email, name) {
  await page.goto('about:blank');
  await page.setContent(email.html);
  await capturePage(page, name);
}

/** Waits for `expectedText`, then captures the app at both phone sizes and with large text, and runs axe-core. */
async function captureScreen(page, name, expectedText, { isLong = false } = {}) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  // The stand-in for system alerts would cover the header.
  const dismissButton = page.getByRole('button', { name: 'Dismiss alert' });
  await dismissButton.evaluateAll((buttons) => buttons.forEach((button) => button.click()));
  await saveScreenshot(page, name, LARGE_PHONE, {});
  await checkAccessibility(page, name);
  if (isLong) await saveScreenshot(page, name, TALL_PHONE, {});
  await saveScreenshot(page, name, SMALL_PHONE, {});
  const restoreText = await page.evaluateHandle(scaleText, LARGE_TEXT_SCALE);
  await saveScreenshot(page, name, SMALL_PHONE, { suffix: '-large-text' });
  await restoreText.evaluate((restore) => restore());
  await page.setViewportSize(LARGE_PHONE);
}

module.exports = { captureEmail, capturePage, captureScreen };
