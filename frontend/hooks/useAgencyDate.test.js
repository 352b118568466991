import { act, renderHook } from '@testing-library/react-native';

import { DAY_MS } from '../utils/dates';
import { useAgencyDate } from './useAgencyDate';

test.each([
  [999, '2027-02-07'],
  [1000, '2027-02-08'],
  [1000 + DAY_MS, '2027-02-09'],
])("%i ms after 23:59:59 in the agency's time zone, with no other event, the date is %s", (elapsedMs, expectedDate) => {
  jest.useFakeTimers({ now: new Date('2027-02-07T21:59:59Z') });
  const hook = renderHook(() => useAgencyDate());

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(hook.result.current).toBe(expectedDate);
});
