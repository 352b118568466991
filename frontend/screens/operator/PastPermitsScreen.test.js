import { screen } from '@testing-library/react-native';

import {
  buildPermit,
  findHeading,
  findPermitCard,
  getRelativeDate,
  openPermit,
  pressButton,
  renderApp,
} from '../../tests/support';

const expiredPermit = buildPermit({ number: 'CB-G-2025-000001', status: 'expired', validTo: getRelativeDate(-10) });
const revokedPermit = buildPermit({ number: 'CB-G-2026-000002', status: 'revoked', revokedAt: '2026-11-05T08:00:00Z' });

async function renderPastPermits(permits) {
  await renderApp({ records: { permits } });
  await pressButton('Past permits');
}

test('lists expired and revoked permits, and no active one', async () => {
  const activePermit = buildPermit();

  await renderPastPermits([activePermit, revokedPermit, expiredPermit]);

  expect(await findPermitCard(expiredPermit)).toHaveTextContent(/Expired/);
  expect(await findPermitCard(revokedPermit)).toHaveTextContent(/Revoked/);
  expect(screen.queryByText(activePermit.number)).toBeNull();
});

test('a row opens its permit', async () => {
  await renderPastPermits([expiredPermit]);

  await openPermit(expiredPermit);

  expect(await findHeading('Expired')).toBeOnTheScreen();
});

test('a fleet without past permits sees the empty state', async () => {
  await renderPastPermits(Array.from({ length: 4 }, () => buildPermit()));

  expect(await findHeading('No past permits')).toBeOnTheScreen();
});
