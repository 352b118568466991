const { expect } = require('@playwright/test');

/**
 * Waits for an email to `recipient` whose subject matches `subjectPattern`, and returns the newest.
 * @returns {Promise<{subject: string, text: string, html: string, links: string[]}>}
 */
async function waitForEmail(scenario, recipient, subjectPattern) {
  let email;
  await expect
    .poll(
      async () => {
        email = (await scenario.listEmails({ recipient })).findLast(({ subject }) => subjectPattern.test(subject));
        return email;
      },
      { message: `an email to ${recipient} with a subject that matches ${subjectPattern}` },
    )
    .toBeDefined();
  return { ...email, links: email.text.match(/https?:\/\/\S+/g) ?? [] };
}

module.exports = { waitForEmail };
