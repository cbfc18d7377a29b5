import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { EndpointKey, ReplyOf } from '@/contract/api';
import type { CallInput } from '@/services/api/client';
import type { ApiFailure } from './failure';

interface Options {
  /** False for a call that changes nothing. */
  refresh?: boolean;
  deadline?: number;
}

/** A change on the server. It succeeds once the open screens show it. */
export function useApiCommand<Key extends EndpointKey>(
  key: Key,
  { refresh = true, deadline }: Options = {}
): UseMutationResult<ReplyOf<Key>, ApiFailure, CallInput<Key>> {
  const { api, profile } = useServices();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: CallInput<Key>) =>
      api.call(key, { ...input, deadline }),
    onSuccess: () =>
      refresh && Promise.all([profile.refresh(), queries.invalidateQueries()]),
  });
}
