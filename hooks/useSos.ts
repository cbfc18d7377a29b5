import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Emergency } from '@/contract/emergency';
import type { RaiseSos } from '@/services/emergencies/sos';
import { useStore } from './useStore';

interface Sos {
  raise: RaiseSos;
  sending: boolean;
  /** An SOS that seemed to fail, but of which only the reply was lost. */
  wentOut: Emergency | null;
  dismissWentOut(): void;
}

export function useSos(): Sos {
  const { raiseSos, lostReplies } = useServices();
  const { mutateAsync, isPending } = useMutation({ mutationFn: raiseSos });
  return {
    raise: mutateAsync,
    sending: isPending,
    wentOut: useStore(lostReplies.wentOut),
    dismissWentOut: lostReplies.dismiss,
  };
}
