import { useServices } from '@/contexts/ServicesContext';
import type { ApiClient } from '@/services/api/client';

export function useApiCall(): ApiClient['call'] {
  return useServices().api.call;
}
