import { screen } from '@testing-library/react-native';

import {
  buildPermit,
  findPermitCard,
  getRelativeDate,
  pressButton,
  renderSynchronizedApp,
  typeText,
} from '../../tests/support';

async function renderSavedPermits(permits) {
  const app = await renderSynchronizedApp({ permits });
  await app.emitEvent({ type: 'unauthorized' });
  await pressButton('Show saved permits');
}

test('a permit that is due for renewal has no Renew button', async () => {
  const permit = buildPermit({ validTo: getRelativeDate(10) });

  await renderSavedPermits([permit]);

  expect(await findPermitCard(permit)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Renew' })).toBeNull();
});

test('search keeps only the matching permits', async () => {
  const permits = [buildPermit(), buildPermit({ number: 'CB-G-2026-000777', registration: 'CA 100' })];
  await renderSavedPermits(permits);

  await typeText('Plate, number or country', 'ca100');

  expect(await findPermitCard(permits[1])).toBeOnTheScreen();
  expect(screen.queryByText(permits[0].number)).toBeNull();
});
