import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { Emergency } from '@/contract/emergency';
import type { RescueAction } from '@/contract/rescueRules';
import type { HelpKind, JobKind } from '@/contract/vocabulary';
import type { ApiFailure } from './failure';

/** The actions that need nothing typed. */
export type PlainAction = Exclude<
  RescueAction,
  'addStep' | 'record112' | 'close' | 'correctNote'
>;

export type RescueActions = UseMutationResult<
  Emergency,
  ApiFailure,
  PlainAction
>;

export function useRescueActions(id: string): RescueActions {
  const { loader } = useServices();
  const params = { id };
  const callFor = (kind: HelpKind): Promise<Emergency> =>
    loader.call('POST /emergencies/:id/call-outs', { params, body: { kind } });
  const take = (kind: JobKind): Promise<Emergency> =>
    loader.call('POST /emergencies/:id/jobs', { params, body: { kind } });

  const calls: Record<PlainAction, () => Promise<Emergency>> = {
    accept: () => loader.call('POST /emergencies/:id/accept', { params }),
    decline: () => loader.call('POST /emergencies/:id/decline', { params }),
    coming: () => loader.call('POST /emergencies/:id/coming', { params }),
    cancel: () => loader.call('POST /emergencies/:id/cancel', { params }),
    takeOver: () => loader.call('POST /emergencies/:id/take-over', { params }),
    noHelpNeeded: () =>
      loader.call('POST /emergencies/:id/no-help-needed', { params }),
    allClear: () => loader.call('POST /emergencies/:id/all-clear', { params }),
    aedArrived: () =>
      loader.call('POST /emergencies/:id/aed-arrived', { params }),
    'call.worse': () => callFor('worse'),
    'call.medicine': () => callFor('medicine'),
    'call.backup': () => callFor('backup'),
    'call.relief': () => callFor('relief'),
    'job.aed': () => take('aed'),
    'job.firstAid': () => take('firstAid'),
  };
  return useMutation({ mutationFn: action => calls[action]() });
}
