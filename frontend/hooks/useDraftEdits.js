import { useCallback, useSyncExternalStore } from 'react';

import { useAppRuntime } from '../context/ServicesContext';

const NO_EDITS = Object.freeze({});

export function getDraftEditsName(draftId) {
  return `draftEdits/${draftId}`;
}

/** Holds input that the server has not saved yet. Each change is encrypted and stored at once, to survive a kill. */
export function useDraftEdits(draftId) {
  const { localState } = useAppRuntime();
  const name = getDraftEditsName(draftId);
  const edits = useSyncExternalStore(localState.subscribe, () => localState.getValue(name) ?? NO_EDITS);

  const updateEdits = useCallback(
    (changes) => localState.setValue(name, { ...localState.getValue(name), ...changes }),
    [localState, name],
  );
  const clearEdits = useCallback(() => localState.setValue(name, undefined), [localState, name]);

  return { edits, updateEdits, clearEdits };
}
