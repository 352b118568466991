import { useEffect, useEffectEvent } from 'react';

import { useAppRuntime } from '../context/ServicesContext';

/**
 * Calls `onTarget({type, id, notification?, returnRoute?})` for a tapped alert, a payment return or a recovered photo.
 * A target that started the app is held until this hook mounts.
 */
export function useExternalTargets(onTarget) {
  const { externalTargets } = useAppRuntime();
  const handleTarget = useEffectEvent(onTarget);

  useEffect(() => externalTargets.subscribe((target) => handleTarget(target)), [externalTargets]);
}
