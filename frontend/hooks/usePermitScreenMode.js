import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';

/** Raises the brightness and keeps the screen awake while mounted and in the foreground. */
export function usePermitScreenMode() {
  const { brightness } = useServices();
  const keepAwakeTag = useId();

  useEffect(() => {
    // Either may be refused, and the permit is still shown.
    const enterMode = () => Promise.allSettled([brightness.raise(), activateKeepAwakeAsync(keepAwakeTag)]);
    const leaveMode = () => Promise.allSettled([brightness.restore(), deactivateKeepAwake(keepAwakeTag)]);

    if (AppState.currentState !== 'background') enterMode();
    // iOS ignores a brightness change from the background, so "inactive" restores it too.
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? enterMode() : leaveMode(),
    );

    return () => {
      subscription.remove();
      leaveMode();
    };
  }, [brightness, keepAwakeTag]);
}
