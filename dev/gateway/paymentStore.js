const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

/** Payments by gatewayRef, kept in an append-only JSON Lines file where the last line for a payment wins. */
class PaymentStore {
  #paymentsByGatewayRef = new Map();
  #gatewayRefsByReference = new Map();
  #filePath;

  constructor(filePath) {
    this.#filePath = filePath;
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    const lines = fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8').split('\n') : [];
    lines.filter(Boolean).forEach((line) => this.#indexPayment(JSON.parse(line)));
  }

  /** Returns the existing payment when `fields.reference` is already known. */
  createPayment(fields) {
    const existingPayment = this.getPayment(this.#gatewayRefsByReference.get(fields.reference));
    if (existingPayment) {
      return existingPayment;
    }
    const gatewayRef = `TG-${randomBytes(5).toString('hex').toUpperCase()}`;
    return this.savePayment({ ...fields, gatewayRef, status: 'pending' });
  }

  /** A pending payment is reported as failed from its `expiresAt`. */
  getPayment(gatewayRef) {
    const payment = this.#paymentsByGatewayRef.get(gatewayRef);
    const isExpired = payment?.status === 'pending' && Date.parse(payment.expiresAt) <= Date.now();
    return isExpired ? { ...payment, status: 'failed' } : payment;
  }

  savePayment(payment) {
    fs.appendFileSync(this.#filePath, `${JSON.stringify(payment)}\n`);
    this.#indexPayment(payment);
    return payment;
  }

  #indexPayment(payment) {
    this.#paymentsByGatewayRef.set(payment.gatewayRef, payment);
    this.#gatewayRefsByReference.set(payment.reference, payment.gatewayRef);
  }
}

module.exports = { PaymentStore };
