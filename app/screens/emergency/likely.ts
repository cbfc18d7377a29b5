import type { Emergency } from '@/contract/emergency';
import {
  OUTCOMES,
  STEP_TYPES,
  type Level,
  type Outcome,
  type StepType,
} from '@/contract/vocabulary';

const STEPS: Record<Level, StepType[]> = {
  conscious: ['arrived', 'firstAidGiven', 'parentArrived'],
  unconscious: [
    'arrived',
    'called112',
    'aedUsed',
    'ambulanceArrived',
    'firstAidGiven',
    'parentArrived',
  ],
  medicine: [
    'arrived',
    'medicineGiven',
    'called112',
    'ambulanceArrived',
    'parentArrived',
  ],
  coordinator: ['arrived', 'called112'],
};

const FIRST_OUTCOME: Record<Level, Outcome> = {
  conscious: 'returnedToClass',
  unconscious: 'leftByAmbulance',
  medicine: 'leftByAmbulance',
  coordinator: 'returnedToClass',
};

/** The steps that usually come next at this level, in their usual order. */
export function likelySteps({ level, steps }: Emergency): StepType[] {
  const done = steps.map(step => step.type);
  const usual = new Set(level ? STEPS[level] : []);
  if (done.includes('called112')) usual.add('ambulanceArrived');
  return [...usual].filter(type => !done.includes(type));
}

export function stepsInOrder(emergency: Emergency): StepType[] {
  return [...new Set([...likelySteps(emergency), ...STEP_TYPES])];
}

export function outcomesInOrder({ level, steps }: Emergency): Outcome[] {
  const first: Outcome[] = level ? [FIRST_OUTCOME[level]] : [];
  if (level === 'coordinator') first.push('other');
  for (const { type } of steps) {
    if (type === 'parentArrived') first.unshift('collectedByParents');
    if (type === 'ambulanceArrived') first.unshift('leftByAmbulance');
  }
  return [...new Set([...first, ...OUTCOMES])];
}
