import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getAgencyDate, getMsUntilAgencyMidnight } from '../utils/dates';

function subscribeToDateChange(onChange) {
  let timeoutId;

  function scheduleMidnightUpdate() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleChange, getMsUntilAgencyMidnight(Date.now()));
  }

  function handleChange() {
    onChange();
    scheduleMidnightUpdate();
  }

  scheduleMidnightUpdate();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', handleChange);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns today's YYYY-MM-DD date in the agency's time zone, and re-renders when it changes. */
export function useAgencyDate() {
  return useSyncExternalStore(subscribeToDateChange, getAgencyDate);
}
