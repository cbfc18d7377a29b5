import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Emergency, StepRequest } from '@/contract/emergency';
import { toFailure, type ApiFailure } from '@/hooks/failure';
import { useDevice } from '@/hooks/useDevice';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';

export interface UnsentStep {
  step: StepRequest & { requestId: string };
  /** Null while it is on its way. */
  failure: ApiFailure | null;
}

export interface StepOutbox {
  unsent: UnsentStep[];
  /** Sending an unsent step again keeps its id, so it is never doubled. */
  send(step: StepRequest): void;
  discard(requestId: string): void;
}

/** Kept in the query cache, so that leaving the screen loses no step. */
export function useStepOutbox({ id, steps }: Emergency): StepOutbox {
  const device = useDevice();
  const cache = useQueryClient();
  const command = useEmergencyCommand('POST /emergencies/:id/steps');
  const queryKey = ['unsentSteps', id];
  const { data = [] } = useQuery<UnsentStep[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  function replace(requestId: string, ...entry: UnsentStep[]): void {
    cache.setQueryData<UnsentStep[]>(queryKey, (all = []) => [
      ...all.filter(({ step }) => step.requestId !== requestId),
      ...entry,
    ]);
  }

  async function deliver(step: UnsentStep['step']): Promise<void> {
    replace(step.requestId, { step, failure: null });
    try {
      await command.mutateAsync({ params: { id }, body: step });
      device.haptic('success');
    } catch (error) {
      replace(step.requestId, { step, failure: toFailure(error) });
      device.haptic('error');
    }
  }

  return {
    // A step is sent once the report shows it, even if its reply was lost.
    unsent: data.filter(
      ({ step }) => !steps.some(saved => saved.requestId === step.requestId)
    ),
    send: step =>
      void deliver({ ...step, requestId: step.requestId ?? device.newId() }),
    discard: requestId => replace(requestId),
  };
}
