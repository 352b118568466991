// Verifies the signed fragment that permits/signing.py writes. docs/public-check.md specifies the format.
const FORMAT_VERSION = '1';
const SEGMENT_COUNT = 8;
const { timeZone } = document.getElementById('offline-check').dataset;

function decodeBase64(text) {
  return Uint8Array.from(atob(text.replace(/-/g, '+').replace(/_/g, '/')), (character) => character.charCodeAt(0));
}

function decodeSegment(segment) {
  return decodeURIComponent(segment.replace(/\+/g, ' '));
}

async function hashText(text) {
  const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the decoded fields if the signature matches, otherwise null. */
async function readSignedFields(verifyCode, segments, encodedKey) {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const publicKey = await crypto.subtle.importKey('spki', decodeBase64(encodedKey), algorithm, false, ['verify']);
  let fields;
  let signature;
  try {
    fields = segments.slice(0, -1).map(decodeSegment);
    signature = decodeBase64(segments[SEGMENT_COUNT - 1]);
  } catch {
    return null;
  }
  const message = new TextEncoder().encode(JSON.stringify([verifyCode, ...fields]));
  return (await crypto.subtle.verify(algorithm, publicKey, signature, message)) ? fields : null;
}

function getAgencyDate() {
  const format = new Intl.DateTimeFormat('en', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  const parts = format.formatToParts(new Date());
  return ['year', 'month', 'day'].map((type) => parts.find((part) => part.type === type).value).join('-');
}

function getResult(permit, isRevoked) {
  const currentDate = getAgencyDate();
  if (isRevoked) return 'revoked';
  if (currentDate > permit.validTo) return 'expired';
  if (currentDate < permit.validFrom) return 'not_yet_valid';
  return 'genuine';
}

async function checkPermit() {
  const response = await caches.match('/check/verification-data', { ignoreVary: true });
  const { publicKeys, revokedCodeHashes } = await response.json();
  const verifyCode = location.pathname.split('/').pop();
  const codeHash = await hashText(verifyCode);
  const isRevoked = revokedCodeHashes.some((hashPrefix) => codeHash.startsWith(hashPrefix));

  const segments = location.hash.slice(1).split('/');
  const [version, keyId] = segments;
  if (version !== FORMAT_VERSION || segments.length !== SEGMENT_COUNT || !Object.keys(publicKeys).includes(keyId)) {
    return { result: isRevoked ? 'revoked' : 'unverifiable' };
  }
  const fields = await readSignedFields(verifyCode, segments, publicKeys[keyId]);
  if (!fields) {
    return { result: 'invalid_signature' };
  }
  const [, , permitType, validFrom, validTo, registration, businessName] = fields;
  const permit = { permitType, validFrom, validTo, registration, businessName };
  return { result: getResult(permit, isRevoked), permit, refreshedAt: new Date(response.headers.get('Date')) };
}

function fillFields(page, { permit, refreshedAt }, language) {
  const locale = language === 'en' ? 'en-GB' : language;
  const dateOptions = { day: 'numeric', month: 'long', year: 'numeric' };
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dateOptions, timeZone: 'UTC' });
  const timeFormat = new Intl.DateTimeFormat(locale, { ...dateOptions, hour: '2-digit', minute: '2-digit', timeZone });
  const values = {
    ...permit,
    permitType: page.querySelector(`data[value="${permit.permitType}"]`).textContent,
    validFrom: dateFormat.format(new Date(permit.validFrom)),
    validTo: dateFormat.format(new Date(permit.validTo)),
    refreshedAt: timeFormat.format(refreshedAt),
  };
  page.querySelectorAll('[data-field]').forEach((element) => {
    element.textContent = values[element.dataset.field];
  });
}

const templates = new Map(Array.from(document.querySelectorAll('template'), (template) => [template.lang, template]));

function selectLanguage() {
  const preferredLanguages = navigator.languages.map((tag) => tag.split('-')[0]);
  const candidates = [new URLSearchParams(location.search).get('lang'), ...preferredLanguages, 'en'];
  return candidates.find((language) => templates.has(language));
}

function renderCheck(check) {
  const language = selectLanguage();
  const page = templates.get(language).content.cloneNode(true);
  page.querySelectorAll(`[data-result]:not([data-result="${check.result}"])`).forEach((banner) => banner.remove());
  if (check.permit) {
    fillFields(page, check, language);
  } else {
    page.querySelectorAll('[data-verified]').forEach((element) => element.remove());
  }
  document.documentElement.lang = language;
  document.title = `${page.querySelector('h1').textContent} · Tsela`;
  document.body.textContent = '';
  document.body.append(page);

  // The switch renders in place: on a stalled connection, a navigation would wait for the timeout again.
  document.querySelectorAll('nav a').forEach((link) => {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      history.replaceState(null, '', link.search + location.hash);
      renderCheck(check);
    });
  });
  document.querySelector('[data-retry]').addEventListener('click', () => location.reload());
}

function runCheck() {
  checkPermit()
    .catch(() => ({ result: 'unverifiable' }))
    .then(renderCheck);
}

// A scanned URL that differs only in its fragment does not reload the page.
window.addEventListener('hashchange', runCheck);
runCheck();
