/** Returns the query parameters of `url` if it is a return to `redirectUri`, and null otherwise. */
export function parseRedirect(url, redirectUri) {
  const [address, query = ''] = url.split('#')[0].split('?');
  return address.replace(/\/$/, '') === redirectUri ? new URLSearchParams(query) : null;
}

/** Returns the navigation target of a payment return. The link only names the application; it carries no result. */
export function getPaymentTarget(url, redirectUri) {
  const applicationId = parseRedirect(url, redirectUri)?.get('applicationId') ?? '';
  // Any app can open the link, and the id becomes part of a request path.
  return /^[0-9a-f-]{36}$/i.test(applicationId) ? { type: 'payment', id: applicationId } : null;
}
