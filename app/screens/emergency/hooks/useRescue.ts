import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '@/contract/emergency';
import { allowedActions, type RescueAction } from '@/contract/rescueRules';
import { useMe } from '@/hooks/useMe';
import {
  useRescueActions,
  type PlainAction,
  type RescueActions,
} from '@/hooks/useRescueActions';
import { choicesFor, type Choice } from '../choices';
import { useStepOutbox, type StepOutbox } from './useStepOutbox';

type RescueDialog =
  | { kind: 'addStep' | 'close' | 'correctNote' | 'operator' }
  | { kind: 'more'; actions: RescueAction[] }
  | { kind: 'confirm'; action: PlainAction; choice: Choice };

/** An emergency, and all that the person looking at it can do about it. */
export interface Rescue {
  emergency: Emergency;
  memberId: string;
  can: Record<RescueAction, boolean>;
  choices: Choice[];
  actions: RescueActions;
  outbox: StepOutbox;
  dialog: RescueDialog | null;
  show(dialog: RescueDialog | null): void;
  /** Acts at once, or opens the form or question that the action needs. */
  start(action: RescueAction): void;
  isSending(action: RescueAction): boolean;
  /** A dialog covers the app bar, so it says DRILL itself. */
  dialogTitle(title: string): string;
}

export interface RescueProps {
  rescue: Rescue;
}

export function useRescue(emergency: Emergency): Rescue {
  const { t } = useTranslation();
  const { member } = useMe();
  const actions = useRescueActions(emergency.id);
  const outbox = useStepOutbox(emergency);
  const [dialog, show] = useState<RescueDialog | null>(null);
  const can = allowedActions(emergency, member);
  const choices = choicesFor(emergency, member.id, can, t);

  function start(action: RescueAction): void {
    if (action === 'record112') return outbox.send({ type: 'called112' });
    if (action === 'addStep' || action === 'close' || action === 'correctNote')
      return show({ kind: action });
    const choice = choices.find(each => each.action === action);
    if (choice?.confirm) return show({ kind: 'confirm', action, choice });
    show(null);
    actions.mutate(action);
  }

  function dialogTitle(title: string): string {
    return emergency.drill ? t('emergency.drillTitle', { title }) : title;
  }

  return {
    emergency,
    memberId: member.id,
    can,
    choices,
    actions,
    outbox,
    dialog,
    show,
    start,
    dialogTitle,
    isSending: action => actions.isPending && actions.variables === action,
  };
}
