import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { ReplyOf } from '@/contract/api';
import type { CallInput } from '@/services/api/client';
import type { RescueKey } from '@/services/emergencies/loader';
import type { ApiFailure } from './failure';

/** The state in the answer, or in a 409, shows on every screen at once. */
export function useEmergencyCommand<Key extends RescueKey>(
  key: Key
): UseMutationResult<ReplyOf<Key>, ApiFailure, CallInput<Key>> {
  const { loader } = useServices();
  return useMutation({
    mutationFn: (input: CallInput<Key>) => loader.call(key, input),
  });
}
