const { expect } = require('@playwright/test');

const { getButton, getField, getHeading, getQueueRow, getSheet } = require('./locators');
const { openConnectedApp } = require('./network');

/** Opens the app as `reviewer`, with the queue narrowed by `searchText`: it holds every test's applications. */
async function openQueue(page, reviewer, searchText) {
  await openConnectedApp(page, reviewer);
  await page.getByRole('searchbox').fill(searchText);
}

/** Opens the review screen of the application for `registration`, whatever its status. */
async function openReview(page, reviewer, { registration }) {
  await openQueue(page, reviewer, registration);
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await getQueueRow(page, { registration }).click();
  await expect(getHeading(page, 'Review')).toBeVisible();
}

async function sendDecision(page, { buttonName, confirmName = buttonName, fieldName, text }) {
  await getButton(page, buttonName).click();
  if (fieldName) await getField(getSheet(page), fieldName).fill(text);
  await getButton(getSheet(page), confirmName).click();
  await expect(getSheet(page)).toBeHidden();
}

function approveApplication(page) {
  return sendDecision(page, { buttonName: 'Approve', confirmName: 'Approve and issue permit' });
}

function requestInformation(page, text) {
  return sendDecision(page, {
    buttonName: 'Request info',
    confirmName: 'Send request',
    fieldName: 'What do you need?',
    text,
  });
}

function revokePermit(page, text) {
  return sendDecision(page, { buttonName: 'Revoke permit', fieldName: 'Reason', text });
}

module.exports = { approveApplication, openQueue, openReview, requestInformation, revokePermit };
