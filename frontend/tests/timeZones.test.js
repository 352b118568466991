import { runInThisContext } from 'node:vm';

import { screen } from '@testing-library/react-native';

import { buildPermit, openPermit, renderSynchronizedApp, setClock } from './support';
import { addCleanupTask } from './support/cleanupTasks';

function setTimeZone(timeZone) {
  // Jest gives a test a copy of process.env, and only the real one changes the zone.
  const { env } = runInThisContext('process');
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  addCleanupTask(() => (previousTimeZone === undefined ? delete env.TZ : (env.TZ = previousTimeZone)));
}

describe.each([
  ['Africa/Johannesburg', -120],
  ['Africa/Luanda', -60],
  ['America/Los_Angeles', 480],
])('on a phone in %s', (timeZone, expectedOffsetMinutes) => {
  beforeEach(() => {
    setTimeZone(timeZone);
    expect(new Date('2027-02-07T22:30:00Z').getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });

  test("a permit shows the agency's dates, and is valid from the agency's midnight", async () => {
    setClock('2027-02-07T22:30:00Z');
    const permit = buildPermit({ validFrom: '2027-02-08', validTo: '2028-02-07' });
    await renderSynchronizedApp({ permits: [permit] });

    await openPermit(permit);

    ['8 Feb 2027', '7 Feb 2028', 'Valid'].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });
});
