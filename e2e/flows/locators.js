// `scope` is a page or a locator.

function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

function getField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Matches visible text only: the screens below the current one stay mounted. */
function getText(scope, text) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

function getSheet(page) {
  return page.getByRole('dialog');
}

/** The banner that stands in for the system's alert. */
function getAlert(page, title) {
  return page.getByRole('alert').getByRole('button', { name: title });
}

function getPermitCard(page, { registration }) {
  return page.getByRole('button', { name: new RegExp(`^\\w+ permit, .*, ${registration}, `) });
}

function getApplicationRow(page, { registration }) {
  return page.getByRole('button', { name: new RegExp(` · ${registration}`) });
}

function getQueueRow(page, { registration }) {
  return page.getByRole('button', { name: new RegExp(`${registration} · `) });
}

function getQrCode(page) {
  return page.getByRole('img', { name: /QR/ });
}

module.exports = {
  getAlert,
  getApplicationRow,
  getButton,
  getField,
  getHeading,
  getPermitCard,
  getQrCode,
  getQueueRow,
  getSheet,
  getText,
};
