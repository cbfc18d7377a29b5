import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import type { EndpointKey, ReplyOf } from '@/contract/api';
import type { CallInput } from '@/services/api/client';
import type { ApiFailure } from './failure';
import { useApiCall } from './useApiCall';

type Options<Key extends EndpointKey> = CallInput<Key> & {
  enabled?: boolean;
  /** Shows the last answer while the one for new parameters loads. */
  keepPrevious?: boolean;
  refetchInterval?: number;
};

/** Server data that is fetched again whenever it may have changed. */
export function useApiQuery<Key extends EndpointKey & `GET ${string}`>(
  key: Key,
  ...[given]: object extends Options<Key> ? [Options<Key>?] : [Options<Key>]
): UseQueryResult<ReplyOf<Key>, ApiFailure> {
  const call = useApiCall();
  const options = (given ?? {}) as Options<Key>;
  return useQuery({
    queryKey: [key, options.params, options.query],
    queryFn: ({ signal }) => call(key, { ...options, signal }),
    enabled: options.enabled,
    refetchInterval: options.refetchInterval,
    placeholderData: options.keepPrevious ? keepPreviousData : undefined,
  });
}
