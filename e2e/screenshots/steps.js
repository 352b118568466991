const testAccounts = require('../../dev/testAccounts.json');
const { signIn } = require('../support');

function findTestAccount(accountName) {
  return testAccounts.find(({ email }) => email.startsWith(`${accountName}@`));
}

function signInAs(page, accountName) {
  return signIn(page, findTestAccount(accountName));
}

/** Returns the visible control with this role and name. A sheet's control comes last, so it wins over the screen's. */
function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: typeof name === 'string' }).last();
}

function pressControl(page, name, role) {
  return getControl(page, name, role).click();
}

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getControl(page, label, 'textbox').fill(value);
  }
}

/** Fills and sends the form of a hosted page. */
async function submitForm(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) await page.getByLabel(label).first().fill(value);
  await Promise.all([page.waitForEvent('load'), pressControl(page, buttonName)]);
}

module.exports = { fillFields, findTestAccount, getControl, pressControl, signInAs, submitForm };
