import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ApiFailure } from '@/hooks/failure';
import { useDevice } from '@/hooks/useDevice';
import { useEmergencyCommand } from '@/hooks/useEmergencyCommand';
import { useRescueActions, type PlainAction } from '@/hooks/useRescueActions';

export interface Answer {
  /** Any answer but a decline goes on to the live screen. */
  button(action: PlainAction): { loading: boolean; onPress: () => void };
  /** Null for a lost race, which shows as the emergency's new state. */
  failure: ApiFailure | null;
  markSeen(): void;
}

export function useAnswer(id: string, onAnswered?: () => void): Answer {
  const navigation = useNavigation();
  const device = useDevice();
  const actions = useRescueActions(id);
  const seen = useEmergencyCommand('POST /emergencies/:id/seen');
  const touched = useRef(false);

  function answer(action: PlainAction): void {
    actions.mutateAsync(action).then(
      () => {
        device.haptic('success');
        onAnswered?.();
        if (action !== 'decline') navigation.navigate('Emergency', { id });
      },
      () => device.haptic('error')
    );
  }

  return {
    button: action => ({
      loading: actions.isPending && actions.variables === action,
      onPress: () => answer(action),
    }),
    failure: actions.error?.emergency ? null : actions.error,
    markSeen() {
      if (touched.current) return;
      touched.current = true;
      seen.mutate(
        { params: { id } },
        { onError: () => (touched.current = false) }
      );
    },
  };
}
