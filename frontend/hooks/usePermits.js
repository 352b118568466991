import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAppRuntime } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { fetchPermitPdf, renewPermit, revokePermit, surrenderPermit } from '../services/api/permits';
import { refetchApplication, storeApplication } from '../services/queries/applicationQueries';
import { flattenPages } from '../services/queries/cacheUpdates';
import {
  getCurrentPermitsOptions,
  getPastPermitsOptions,
  getPermitOptions,
  storePermit,
} from '../services/queries/permitQueries';
import { queryKeys } from '../services/queries/queryKeys';
import { refreshVehicle } from '../services/queries/vehicleQueries';
import { useWriteMutation } from './useWriteMutation';

export function useCurrentPermitsQuery() {
  const { isSignedIn } = useSession();
  return useQuery({ ...getCurrentPermitsOptions(useAppRuntime()), enabled: isSignedIn });
}

export function usePastPermitsQuery() {
  const { isSignedIn } = useSession();
  return useInfiniteQuery({ ...getPastPermitsOptions(useAppRuntime()), enabled: isSignedIn });
}

/** Orders a permit's cached copies by authority: a revocation is final, and otherwise the latest fetch counts. */
function compareCopies(first, second) {
  const rankStatus = (copy) => Number(copy.data.status === 'revoked');
  return rankStatus(second) - rankStatus(first) || second.dataUpdatedAt - first.dataUpdatedAt;
}

/** Returns the permit at once from its own query or either list. `dataUpdatedAt` is when that copy was fetched. */
export function usePermitQuery(permitId, { canFetch }) {
  const runtime = useAppRuntime();
  const { isSignedIn } = useSession();
  const findPermit = useCallback((permits) => permits.find(({ id }) => id === permitId), [permitId]);
  const findPagedPermit = useCallback((pagedData) => findPermit(flattenPages(pagedData)), [findPermit]);

  const detailQuery = useQuery({ ...getPermitOptions(runtime, permitId), enabled: isSignedIn && canFetch });
  const currentQuery = useQuery({ ...getCurrentPermitsOptions(runtime), enabled: false, select: findPermit });
  const pastQuery = useInfiniteQuery({ ...getPastPermitsOptions(runtime), enabled: false, select: findPagedPermit });

  const [copy] = [detailQuery, currentQuery, pastQuery].filter((query) => query.data).sort(compareCopies);
  if (!copy || copy === detailQuery) return detailQuery;
  return { ...detailQuery, data: copy.data, dataUpdatedAt: copy.dataUpdatedAt, isPending: false, isLoading: false };
}

export function useRenewPermitMutation() {
  const runtime = useAppRuntime();
  return useWriteMutation({
    mutationFn: (permitId) => renewPermit(runtime.httpClient, permitId),
    onSuccess: (application) => storeApplication(runtime, application),
  });
}

/** Revoking a permit also ends its renewal, so the lists are fetched again. */
function usePermitEndingMutation(endPermit) {
  const runtime = useAppRuntime();
  const { httpClient, queryClient } = runtime;
  return useWriteMutation({
    mutationFn: (variables) => endPermit(httpClient, variables),
    async onSuccess(permit) {
      await storePermit(queryClient, permit);
      refreshVehicle(runtime, permit.vehicleId);
      [queryKeys.currentPermits, queryKeys.currentApplications, queryKeys.queue].forEach((queryKey) =>
        queryClient.invalidateQueries({ queryKey }),
      );
      if (queryClient.getQueryData(queryKeys.application(permit.applicationId))) {
        await refetchApplication(runtime, permit.applicationId);
      }
    },
  });
}

export function useSurrenderPermitMutation() {
  return usePermitEndingMutation(surrenderPermit);
}

export function useRevokePermitMutation() {
  return usePermitEndingMutation(revokePermit);
}

export function useSharePermitMutation() {
  const { httpClient, services } = useAppRuntime();
  return useWriteMutation({
    async mutationFn(permit) {
      const bytes = new Uint8Array(await fetchPermitPdf(httpClient, permit.id));
      await services.sharing.sharePdf({ fileName: `${permit.number}.pdf`, bytes });
    },
  });
}
