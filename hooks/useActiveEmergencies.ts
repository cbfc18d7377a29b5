import { useQueries } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Emergency } from '@/contract/emergency';
import type { ApiFailure } from './failure';
import { emergencyQuery } from './useEmergency';
import { useStore } from './useStore';

interface ActiveEmergencies {
  /** Oldest first. */
  emergencies: Emergency[];
  loaded: boolean;
  failure: ApiFailure | null;
  retry(): void;
}

/** A new emergency comes without its alerts and steps, unless `withLists`. */
export function useActiveEmergencies({
  withLists = false,
} = {}): ActiveEmergencies {
  const services = useServices();
  const { board, loader } = services;
  const emergencies = useStore(board.active);
  useQueries({
    queries: emergencies
      .filter(({ id }) => withLists && !board.entries.get().get(id)?.complete)
      .map(({ id }) => emergencyQuery(services, id)),
  });
  return { emergencies, ...useStore(loader.state), retry: loader.sync };
}
