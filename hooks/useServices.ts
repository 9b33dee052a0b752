import { ServicesContext } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Services } from '@/utils/services';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
