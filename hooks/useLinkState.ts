import { useServices } from '@/contexts/ServicesContext';
import type { LinkState } from '@/services/liveLink';
import { useStore } from './useStore';

export function useLinkState(): { link: LinkState; hasNetwork: boolean } {
  const { link, hasNetwork } = useServices();
  return { link: useStore(link.state), hasNetwork: useStore(hasNetwork) };
}
