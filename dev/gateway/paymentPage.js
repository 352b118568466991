const fs = require('node:fs');

const STYLESHEET = fs.readFileSync(require.resolve('./paymentPage.css'), 'utf8');
const HEADINGS = { pending: 'Amount due', paid: 'Paid', failed: 'Declined or expired' };
const PAYMENT_FORM = `
  <form method="post">
    <button class="button" name="paymentStatus" value="paid">Pay</button>
    <button class="button secondary" name="paymentStatus" value="failed">Decline</button>
  </form>`;

function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAmount({ amountCents, currency }) {
  const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
  return new Intl.NumberFormat('en', options).format(amountCents / 100);
}

function renderPaymentPage(payment) {
  const returnLink = `<a class="button" href="${escapeHtml(payment.returnUrl)}">Continue</a>`;
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Test payment gateway</title>
  <style>${STYLESHEET}</style>
</head>
<body>
  <header><strong>Test payment gateway</strong>No card is asked for and no money moves.</header>
  <main>
    <section>
      <h1>${HEADINGS[payment.status]}</h1>
      <p class="amount">${escapeHtml(formatAmount(payment))}</p>
      <dl>
        <dt>For</dt><dd>${escapeHtml(payment.description)}</dd>
        <dt>Reference</dt><dd>${escapeHtml(payment.gatewayRef)}</dd>
      </dl>
    </section>
    ${payment.status === 'pending' ? PAYMENT_FORM : returnLink}
  </main>
</body>
</html>`;
}

module.exports = { renderPaymentPage };
