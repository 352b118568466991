import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { useAppRuntime } from '../context/ServicesContext';
import { ApiError } from '../services/api/ApiError';

/** A mutation that fails at once while offline, rather than after a timeout. There is no queue of offline writes. */
export function useOnlineMutation({ mutationFn, ...options }) {
  const { connectivity } = useAppRuntime();

  return useMutation({
    ...options,
    async mutationFn(variables) {
      if (connectivity.isOffline()) throw new ApiError({ code: 'offline' });
      return mutationFn(variables);
    },
  });
}

/**
 * An online mutation that runs once for a double tap: a call made while one is pending joins it.
 *
 * `mutationFn(variables, recordId)` gets an id for the record that it creates. The id repeats while the same input
 * is retried, so a request whose response was lost creates no second record.
 */
export function useWriteMutation({ mutationFn, ...options }) {
  const { crypto } = useAppRuntime().services;
  const pendingResultRef = useRef(null);
  const lastAttemptRef = useRef(null);

  const mutation = useOnlineMutation({
    ...options,
    async mutationFn(variables) {
      const input = JSON.stringify(variables ?? null);
      if (lastAttemptRef.current?.input !== input) lastAttemptRef.current = { input, recordId: crypto.createUuid() };
      const result = await mutationFn(variables, lastAttemptRef.current.recordId);
      lastAttemptRef.current = null;
      return result;
    },
  });

  const { mutateAsync: startMutation } = mutation;
  const mutateAsync = useCallback(
    (variables, callbacks) => {
      // `isPending` changes only at the next render, which two quick taps can both precede.
      pendingResultRef.current ??= startMutation(variables, callbacks).finally(() => {
        pendingResultRef.current = null;
      });
      return pendingResultRef.current;
    },
    [startMutation],
  );
  const mutate = useCallback(
    (variables, callbacks) => {
      // The failure is in the mutation's `error`.
      mutateAsync(variables, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  return { ...mutation, mutate, mutateAsync };
}
