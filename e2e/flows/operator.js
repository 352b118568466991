const { expect } = require('@playwright/test');
const decodeQrPixels = require('jsqr');
const { PNG } = require('pngjs');

const { chooseFile } = require('./files');
const { getButton, getField, getHeading, getQrCode, getSheet } = require('./locators');

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Presses the button `name`, then the button `confirmName` in the sheet that it opens. */
async function pressAndConfirmInSheet(page, name, confirmName = name) {
  await getButton(page, name).click();
  await getButton(getSheet(page), confirmName).click();
  await expect(getSheet(page)).toBeHidden();
}

async function completeProfile(page, { businessName = 'Dlamini Freight' } = {}) {
  await getField(page, 'Legal name').fill('Sipho Dlamini');
  await getField(page, 'ID or passport number').fill('8001019999085');
  await getField(page, 'Phone').fill('82 123 4567');
  await getField(page, 'Business name').fill(businessName);
  await getField(page, 'Registration number').fill('2019/999902/07');
  await getButton(page, 'Save and continue').click();
}

async function fillTruckForm(page, { registration, vin }) {
  await getField(page, 'Registration').fill(registration);
  await getField(page, 'VIN').fill(vin);
  await getField(page, 'Make').fill('Scania');
  await page.getByRole('radio', { name: 'Truck' }).click();
  await getField(page, 'GVM').fill('26000');
  await getField(page, 'Seats').fill('2');
}

async function continueToStep(page, step) {
  await getButton(page, 'Continue').click();
  await expect(getHeading(page, `Step ${step} of 5`)).toBeVisible();
}

/** From Home to step 2 of a goods application. */
async function startGoodsApplication(page, countryName) {
  await getButton(page, 'New application').click();
  await page.getByRole('radio', { name: 'Goods' }).click();
  await page.getByRole('radio', { name: countryName }).click();
  await continueToStep(page, 2);
}

/** `direction` is 'Entry' or 'Exit'. */
async function chooseBorderPost(page, direction, postName) {
  await page.getByRole('button', { name: `${direction} border post` }).click();
  await getSheet(page).getByRole('radio', { name: postName }).click();
  await expect(getSheet(page)).toBeHidden();
}

/** Adds `file` to the document kind `kindName`, from the `source` 'Camera', 'Gallery' or 'File'. */
async function uploadDocument(page, { kindName, source, file }) {
  const sourceButton = getButton(page, `${source}: ${kindName}`);
  if (source === 'Camera') {
    await sourceButton.click();
    await chooseFile(page, getButton(page, 'Open camera'), file);
    await getButton(page, 'Use this photo').click();
  } else {
    await chooseFile(page, sourceButton, file);
  }
}

/** Reads the URL from a screenshot of the permit's QR code, as an official's camera does. */
async function scanQrCode(page) {
  const { data, width, height } = PNG.sync.read(await getQrCode(page).screenshot());
  const code = decodeQrPixels(new Uint8ClampedArray(data), width, height);
  if (!code) throw new Error(`The ${width}x${height} screenshot holds no readable QR code`);
  return code.data;
}

module.exports = {
  chooseBorderPost,
  completeProfile,
  pressAndConfirmInSheet,
  continueToStep,
  fillTruckForm,
  openTab,
  scanQrCode,
  startGoodsApplication,
  uploadDocument,
};
