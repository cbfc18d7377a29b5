import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Emergency } from '@/contract/emergency';
import type { Services } from '@/services/createServices';
import type { ApiFailure } from './failure';

const KEY = 'GET /emergencies/:id';

interface EmergencyView {
  emergency: Emergency | undefined;
  /** Its alerts, steps and milestones are loaded. */
  complete: boolean;
  failure: ApiFailure | null;
  retry(): void;
}

/** The answer goes to the board; the query only decides when to ask. */
export function emergencyQuery(
  { board, loader }: Services,
  id: string
): UseQueryOptions<number> {
  const visibility = board.entries.get().get(id)?.emergency.visibility;
  return {
    queryKey: [KEY, id, visibility ?? 'full'],
    queryFn: async () => (await loader.call(KEY, { params: { id } })).version,
    gcTime: 0,
  };
}

export function useEmergency(id: string): EmergencyView {
  const services = useServices();
  const { entries, active } = services.board;
  const entry = useSyncExternalStore(entries.subscribe, () =>
    entries.get().get(id)
  );
  const followed = useSyncExternalStore(active.subscribe, () =>
    active.get().some(emergency => emergency.id === id)
  );
  const complete = entry?.complete ?? false;
  const enabled = !(complete && followed);
  const query = useQuery({ ...emergencyQuery(services, id), enabled });

  return {
    emergency: entry?.emergency,
    complete,
    failure: enabled ? query.error : null,
    retry: () => void query.refetch(),
  };
}
