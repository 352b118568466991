const {
  chooseBorderPost,
  continueToStep,
  getButton,
  getHeading,
  getPermitCard,
  getQrCode,
  getText,
  startGoodsApplication,
} = require('./flows');
const { expect, openBrowserSession, openSignedInApp, test } = require('./support');

/** Opens Home with one permit, and counts the events that the page receives from then on. */
async function openHomeAndCountInput(page, scenario, permitOptions) {
  const operator = await scenario.createOperator();
  const permit = await scenario.createPermit({ ownerId: operator.id, ...permitOptions });
  await openSignedInApp(page, operator);
  await expect(getPermitCard(page, permit)).toBeInViewport();
  const countsHandle = await page.evaluateHandle(() => {
    const counts = { tapCount: 0, entryCount: 0 };
    window.addEventListener('pointerdown', () => (counts.tapCount += 1), true);
    // Both typing and choosing a file fire `input`.
    window.addEventListener('input', () => (counts.entryCount += 1), true);
    return counts;
  });
  return { permit, getCounts: () => countsHandle.jsonValue() };
}

async function openPaymentPage(page) {
  const gatewayPage = await openBrowserSession(page, getButton(page, 'Submit and pay'));
  await expect(getHeading(gatewayPage, 'Amount due')).toBeVisible();
}

test('a permit opens in one tap from Home', async ({ page, scenario }) => {
  const { permit, getCounts } = await openHomeAndCountInput(page, scenario);

  await getPermitCard(page, permit).click();

  await expect(getQrCode(page)).toBeInViewport({ ratio: 1 });
  expect(await getCounts()).toEqual({ tapCount: 1, entryCount: 0 });
});

test('a renewal reaches the payment page in 7 taps or fewer, with no typing or upload', async ({ page, scenario }) => {
  const { getCounts } = await openHomeAndCountInput(page, scenario, { daysLeft: 45 });

  await getButton(page, 'Renew').click();
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
  await continueToStep(page, 3);
  await continueToStep(page, 4);
  await continueToStep(page, 5);
  await openPaymentPage(page);

  const { tapCount, entryCount } = await getCounts();
  expect(tapCount).toBeLessThanOrEqual(7);
  expect(entryCount).toBe(0);
});

test('a second country reaches the payment page in 14 taps or fewer, with no typing or upload', async ({
  page,
  scenario,
}) => {
  const { permit, getCounts } = await openHomeAndCountInput(page, scenario);

  await startGoodsApplication(page, 'Mozambique');
  await page.getByRole('radio', { name: permit.registration }).click();
  await continueToStep(page, 3);
  await chooseBorderPost(page, 'Entry', 'Ressano Garcia');
  await continueToStep(page, 4);
  await getButton(page, 'Use these 4 files again').click();
  await expect(getText(page, /^Uploaded \d/)).toHaveCount(4);
  await continueToStep(page, 5);
  await openPaymentPage(page);

  const { tapCount, entryCount } = await getCounts();
  expect(tapCount).toBeLessThanOrEqual(14);
  expect(entryCount).toBe(0);
});
