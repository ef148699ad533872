import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/AppContext';
import { listInstalledNavigationApps, type NavigationAppId } from '../services/navigationApps';

/** Undefined until the system has answered. */
export function useNavigationApps(): NavigationAppId[] | undefined {
  const { system } = useServices();
  return useQuery({
    queryKey: ['navigationApps'],
    queryFn: () => listInstalledNavigationApps(system.canOpenUrl, system.platform),
  }).data;
}
