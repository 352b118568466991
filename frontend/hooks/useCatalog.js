import { useQuery } from '@tanstack/react-query';

import { useAppRuntime } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { getCatalogOptions } from '../services/queries/accountQueries';

export function useCatalogQuery() {
  const { isSignedIn } = useSession();
  return useQuery({ ...getCatalogOptions(useAppRuntime()), enabled: isSignedIn });
}
