/** @typedef {import('./schema').components['schemas']['ApplicationDetail']} ApplicationDetail */

/** @returns {Promise<{ paymentUrl: string }>} */
export async function createPayment(httpClient, applicationId, returnUrl) {
  const response = await httpClient.post(`/applications/${applicationId}/pay`, { returnUrl });
  return response.data;
}

/** @returns {Promise<ApplicationDetail>} */
export async function refreshPayment(httpClient, applicationId) {
  const response = await httpClient.post(`/applications/${applicationId}/refresh-payment`);
  return response.data;
}
