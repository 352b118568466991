const { once } = require('node:events');
const http = require('node:http');

const { SERVER_URL, expect, test: baseTest } = require('./support');

const GREEN = 'rgb(21, 128, 61)';
const AMBER = 'rgb(245, 158, 11)';

function forwardRequest(request, response) {
  const options = { method: request.method, headers: request.headers };
  const upstream = http.request(new URL(request.url, SERVER_URL), options, (upstreamResponse) => {
    upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
  });
  request.pipe(upstream.on('error', () => response.destroy()));
}

const test = baseTest.extend({
  /** A proxy in front of the real server, which a test can stop without affecting other tests. */
  async server({ page }, provideFixture) {
    let handleRequest = forwardRequest;
    const proxy = http.createServer((request, response) => handleRequest(request, response)).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    const origin = `http://127.0.0.1:${proxy.address().port}`;
    const server = {
      openCheck: (url) => page.goto(url.replace(SERVER_URL, origin)),
      setHandler(handler) {
        handleRequest = handler;
      },
      stop() {
        proxy.close();
        proxy.closeAllConnections();
      },
    };
    await provideFixture(server);
    server.stop();
  },

  async createPermit({ scenario }, provideFixture) {
    const operator = await scenario.createOperator({ businessName: 'Ṱhavha & Filhos <b>Lda</b> / 運輸' });
    await provideFixture((options) => scenario.createPermit({ ownerId: operator.id, ...options }));
  },

  /** Checks an unrelated permit online, and waits until the service worker is active. */
  async visitOnce({ page, server, createPermit }, provideFixture) {
    await provideFixture(async () => {
      await server.openCheck((await createPermit()).publicCheckUrl);
      await expect(page.locator('.banner')).toHaveCSS('background-color', GREEN);
      await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
    });
  },

  /** A permit that this browser has never seen, with the server stopped. */
  async unseenPermit({ server, createPermit, visitOnce }, provideFixture) {
    await visitOnce();
    server.stop();
    await provideFixture(await createPermit());
  },
});

function getResult(page) {
  return page.getByRole('heading', { level: 1 });
}

function countStoredRevocations(page) {
  return page.evaluate(async () => {
    const response = await caches.match('/check/verification-data', { ignoreVary: true });
    return (await response.json()).revokedCodeHashes.length;
  });
}

test('shows an unseen permit as genuine, in amber, with its details', async ({ page, server, unseenPermit }) => {
  await server.openCheck(unseenPermit.publicCheckUrl);

  await expect(getResult(page)).toHaveText('Genuine permit');
  await expect(page.locator('.banner')).toHaveCSS('background-color', AMBER);
  await expect(page.getByText(unseenPermit.businessName)).toBeVisible();
  await expect(page.getByText(unseenPermit.registration)).toBeVisible();
  await expect(page.getByText(/Revocations checked up to \d+ \w+ \d{4}.*\d\d:\d\d/)).toBeVisible();
});

test('shows an altered permit as not genuine, without its details', async ({ page, server, unseenPermit }) => {
  await server.openCheck(unseenPermit.publicCheckUrl.replace(unseenPermit.validTo, '2099-12-31'));

  await expect(getResult(page)).toHaveText('Not genuine');
  await expect(page.getByText(unseenPermit.registration)).toBeHidden();
});

test('rejects a genuine fragment on another verify code', async ({ page, server, unseenPermit }) => {
  await server.openCheck(unseenPermit.publicCheckUrl.replace(/\w{32}#/, `${'a'.repeat(32)}#`));

  await expect(getResult(page)).toHaveText('Not genuine');
});

test('shows a permit revoked before the visit as revoked', async ({ page, server, createPermit, visitOnce }) => {
  const permit = await createPermit({ isRevoked: true });
  await visitOnce();
  server.stop();

  await server.openCheck(permit.publicCheckUrl);

  await expect(getResult(page)).toHaveText('Revoked');
});

test('refreshes the revocations on each online check', async ({ page, server, createPermit, visitOnce }) => {
  await visitOnce();
  const initialCount = await countStoredRevocations(page);
  const permit = await createPermit({ isRevoked: true });
  await visitOnce();
  await expect.poll(() => countStoredRevocations(page)).toBeGreaterThan(initialCount);
  server.stop();

  await server.openCheck(permit.publicCheckUrl);

  await expect(getResult(page)).toHaveText('Revoked');
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  for (const [dateField, time, expectedResult] of [
    ['validTo', '21:59:59Z', 'Genuine permit'],
    ['validTo', '22:00:00Z', 'Expired'],
    ['validFrom', '00:00:00+02:01', 'Not yet valid'],
  ]) {
    test(`shows "${expectedResult}" at ${time} on ${dateField}`, async ({ page, server, unseenPermit }) => {
      await page.clock.setFixedTime(new Date(`${unseenPermit[dateField]}T${time}`));

      await server.openCheck(unseenPermit.publicCheckUrl);

      await expect(getResult(page)).toHaveText(expectedResult);
    });
  }
});

for (const [description, pattern, replacement] of [
  ['an unknown key', /#1\/\w+/, '#1/k99'],
  ['a missing fragment', /#.*/, ''],
]) {
  test(`makes no accusation for ${description}`, async ({ page, server, unseenPermit }) => {
    await server.openCheck(unseenPermit.publicCheckUrl.replace(pattern, replacement));

    await expect(getResult(page)).toHaveText('Cannot check offline');
  });
}

for (const [description, handler] of [
  ['never answers', () => {}],
  ['stalls after the headers', (request, response) => response.writeHead(200).write('<!doctype html>')],
  ['answers 502', (request, response) => response.writeHead(502).end()],
]) {
  test(`checks offline when the server ${description}`, async ({ page, server, createPermit, visitOnce }) => {
    await visitOnce();
    server.setHandler(handler);

    await server.openCheck((await createPermit()).publicCheckUrl);

    await expect(getResult(page)).toHaveText('Genuine permit');
  });
}

test('switches language offline', async ({ page, server, unseenPermit }) => {
  await server.openCheck(unseenPermit.publicCheckUrl);

  await page.getByRole('link', { name: 'FR' }).click();

  await expect(getResult(page)).toHaveText('Permis authentique');
});

test.describe('in a Portuguese browser', () => {
  test.use({ locale: 'pt-MZ' });

  test('shows the offline result in Portuguese', async ({ page, server, unseenPermit }) => {
    await server.openCheck(unseenPermit.publicCheckUrl);

    await expect(getResult(page)).toHaveText('Licença autêntica');
  });
});

test.describe('with scripts disabled', () => {
  test.use({ javaScriptEnabled: false });

  test('the online check and its language switch work', async ({ page, server, createPermit }) => {
    await server.openCheck((await createPermit()).publicCheckUrl);

    await page.getByRole('link', { name: 'PT' }).click();

    await expect(getResult(page)).toHaveText('Válida');
  });
});
