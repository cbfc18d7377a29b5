import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { EndpointKey } from '@/contract/api';
import type { CallInput } from '@/services/api/client';
import { toFailure, type ApiFailure } from './failure';

type Input<Key extends EndpointKey> = CallInput<Key> & { fileName: string };

/** Hands the user a CSV file from the server, byte for byte. */
export function useDownload<Key extends EndpointKey>(
  key: Key
): UseMutationResult<void, ApiFailure, Input<Key>> {
  const { api, device } = useServices();
  return useMutation({
    async mutationFn(input: Input<Key>) {
      const content = await api.download(key, input);
      await device.tools
        .saveFile({ name: input.fileName, mimeType: 'text/csv', content })
        .catch(error => Promise.reject(toFailure(error)));
    },
  });
}
