import type { TFunction } from 'i18next';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Emergency, Milestone, Step } from '@/contract/emergency';
import type { MilestoneType, StepType } from '@/contract/vocabulary';

interface TimelineEntry {
  id: string;
  at: string;
  title: string;
  /** Null when the server acted by itself. */
  who: string | null;
  /** Typed text and initials; may be empty. */
  detail: string;
  icon: IconName;
  tone: Tone;
}

export const STEP_ICONS: Record<StepType, IconName> = {
  arrived: 'map-marker-check',
  firstAidGiven: 'medical-bag',
  aedUsed: 'heart-flash',
  medicineGiven: 'needle',
  called112: 'phone-check',
  ambulanceArrived: 'ambulance',
  parentArrived: 'human-male-child',
  note: 'note-text',
};

const MILESTONE_LOOKS: Record<MilestoneType, { icon: IconName; tone: Tone }> = {
  accepted: { icon: 'account-check', tone: 'success' },
  coming: { icon: 'run-fast', tone: 'success' },
  withdrew: { icon: 'account-remove', tone: 'warning' },
  resent: { icon: 'bell-ring', tone: 'warning' },
  escalated: { icon: 'shield-account', tone: 'warning' },
  gotWorse: { icon: 'heart-pulse', tone: 'danger' },
  calledMedicine: { icon: 'needle', tone: 'warning' },
  calledBackup: { icon: 'account-multiple-plus', tone: 'warning' },
  calledRelief: { icon: 'account-switch', tone: 'warning' },
  bringingAed: { icon: 'heart-flash', tone: 'success' },
  aedArrived: { icon: 'heart-flash', tone: 'success' },
  givingFirstAid: { icon: 'medical-bag', tone: 'success' },
  aedEscalated: { icon: 'shield-account', tone: 'warning' },
  firstAidEscalated: { icon: 'shield-account', tone: 'warning' },
  tookOver: { icon: 'account-switch', tone: 'success' },
  noHelpNeeded: { icon: 'bell-off', tone: 'neutral' },
  noArrival: { icon: 'clock-alert', tone: 'warning' },
  noteCorrected: { icon: 'pencil', tone: 'neutral' },
  allClear: { icon: 'shield-check', tone: 'success' },
  drillGaveWay: { icon: 'bell-off', tone: 'neutral' },
  closed: { icon: 'check-circle', tone: 'neutral' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

function joined(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function stepEntry(
  { id, type, createdAt, authorName, text, pupilInitials: initials }: Step,
  t: TFunction
): TimelineEntry {
  return {
    id,
    at: createdAt,
    title: t(`vocabulary.step.${type}`),
    who: authorName,
    detail: joined(
      initials && t('emergency.timeline.pupil', { initials }),
      text
    ),
    icon: STEP_ICONS[type],
    tone: 'primary',
  };
}

/** The SOS, its milestones and the report's steps in words, oldest first. */
export function timelineEntries(
  emergency: Emergency,
  t: TFunction
): TimelineEntry[] {
  const { id, createdAt, requesterName, outcome, closeNote } = emergency;
  if (!createdAt) return [];

  const milestoneEntry = (milestone: Milestone): TimelineEntry => ({
    id: milestone.id,
    at: milestone.createdAt,
    title: t(`emergency.timeline.${milestone.type}`, {
      name: milestone.subjectName,
    }),
    who: milestone.actorName,
    detail:
      milestone.type === 'closed'
        ? joined(outcome && t(`vocabulary.outcome.${outcome}`), closeNote)
        : '',
    ...MILESTONE_LOOKS[milestone.type],
  });
  const later = [
    ...emergency.milestones.map(milestoneEntry),
    ...emergency.steps.map(step => stepEntry(step, t)),
  ];

  return [
    {
      id,
      at: createdAt,
      title: t('emergency.timeline.raised'),
      who: requesterName,
      detail: '',
      icon: 'alarm-light',
      tone: 'danger',
    },
    ...later.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
  ];
}
