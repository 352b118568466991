import { getAgencyDate } from '../../utils/dates';
import { fetchAllPages } from '../api/pagination';
import { fetchPermit, fetchPermitPage } from '../api/permits';
import { getPagedOptions, patchQueryData, replaceQueryData, upsertRecord } from './cacheUpdates';
import { queryKeys } from './queryKeys';

function findRevokedPermits(queryClient) {
  const listedPermits = queryClient.getQueryData(queryKeys.currentPermits) ?? [];
  const openedPermits = queryClient.getQueriesData({ queryKey: queryKeys.permitDetails }).map(([, permit]) => permit);
  const revokedPermits = [...listedPermits, ...openedPermits].filter((permit) => permit?.status === 'revoked');
  return new Map(revokedPermits.map((permit) => [permit.id, permit]));
}

/** Revocation is final, so a response that contradicts a known revocation is out of date. */
function keepKnownRevocations(queryClient, permits) {
  const revokedPermits = findRevokedPermits(queryClient);
  return permits.map((permit) => (permit.status === 'revoked' ? permit : (revokedPermits.get(permit.id) ?? permit)));
}

/** Writes `fetchedPermit` into the current list, and returns it with any known revocation applied. */
export function updatePermitList(queryClient, fetchedPermit) {
  const [permit] = keepKnownRevocations(queryClient, [fetchedPermit]);
  patchQueryData(queryClient, queryKeys.currentPermits, (permits) => {
    const belongsInList = permit.validTo >= getAgencyDate() || permits.some(({ id }) => id === permit.id);
    return belongsInList ? upsertRecord(permits, permit) : permits;
  });
  return permit;
}

export async function storePermit(queryClient, permit) {
  await replaceQueryData(queryClient, queryKeys.permit(permit.id), updatePermitList(queryClient, permit));
}

/** Records a revocation from its notification, in case the connection drops before the permit is fetched. */
export function markPermitRevoked(queryClient, permitId) {
  const applyRevocation = (permit) => (permit.id === permitId ? { ...permit, status: 'revoked' } : permit);
  patchQueryData(queryClient, queryKeys.currentPermits, (permits) => permits.map(applyRevocation));
  if (queryClient.getQueryData(queryKeys.permit(permitId))) {
    patchQueryData(queryClient, queryKeys.permit(permitId), applyRevocation);
  }
}

export function getCurrentPermitsOptions({ httpClient, queryClient }) {
  return {
    queryKey: queryKeys.currentPermits,
    async queryFn({ signal }) {
      const permits = await fetchAllPages((cursor) =>
        fetchPermitPage(httpClient, { scope: 'current', cursor }, signal),
      );
      return keepKnownRevocations(queryClient, permits);
    },
  };
}

export function getPastPermitsOptions({ httpClient }) {
  return getPagedOptions(queryKeys.pastPermits, (cursor, signal) =>
    fetchPermitPage(httpClient, { scope: 'past', cursor }, signal),
  );
}

export function getPermitOptions({ httpClient, queryClient }, permitId) {
  return {
    queryKey: queryKeys.permit(permitId),
    queryFn: async ({ signal }) => updatePermitList(queryClient, await fetchPermit(httpClient, permitId, signal)),
    staleTime: 0,
  };
}
