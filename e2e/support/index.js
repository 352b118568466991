const { expect, test: baseTest } = require('@playwright/test');

const mail = require('./mail');
const { startScenarioClient } = require('./scenarioClient');
const session = require('./session');
const { PREVIEW_URL, SERVER_URL } = require('./stack');

const test = baseTest.extend({
  /** Creates fresh records; see scenarioClient.js. */
  scenario: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const scenario = startScenarioClient();
      await provideFixture(scenario);
      await scenario.close();
    },
    { scope: 'worker' },
  ],

  /** A page in a browser context of its own: another person's phone. */
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

module.exports = { PREVIEW_URL, SERVER_URL, expect, test, ...mail, ...session };
