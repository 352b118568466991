import { focusManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';

import { setAppState } from '../tests/support/phoneState';
import { createRunningPhone } from '../tests/support/testPhone';
import { ServicesProvider } from './ServicesContext';

test('polling and retries resume when Android recreates the activity in a running process', async () => {
  const { services } = await createRunningPhone();
  const firstActivity = render(<ServicesProvider services={services} />);
  await setAppState('background');
  firstActivity.unmount();
  await setAppState('active');

  render(<ServicesProvider services={services} />);

  expect(focusManager.isFocused()).toBe(true);
});
