import { HOUR_MS } from '../../utils/dates';
import { fetchMe } from '../api/account';
import { fetchCatalog } from '../api/catalog';
import { queryKeys } from './queryKeys';

export function getMeOptions({ httpClient }) {
  return { queryKey: queryKeys.me, queryFn: ({ signal }) => fetchMe(httpClient, signal) };
}

export function getCatalogOptions({ httpClient }) {
  return { queryKey: queryKeys.catalog, queryFn: ({ signal }) => fetchCatalog(httpClient, signal), staleTime: HOUR_MS };
}
