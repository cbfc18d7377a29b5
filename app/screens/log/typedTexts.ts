import type { TFunction } from 'i18next';
import type { Emergency } from '@/contract/emergency';
import { wordsOf } from '@/contract/redaction';

export interface TypedText {
  id: string;
  label: string;
  text: string;
}

/** Everything in a report that somebody typed, and that still has words in it. */
export function typedTexts(
  { note, steps, closeNote }: Emergency,
  t: TFunction
): TypedText[] {
  return [
    { id: 'note', label: t('log.detail.place'), text: note },
    ...steps.map(({ id, type, pupilInitials, text }) => ({
      id,
      label: t(`vocabulary.step.${type}`),
      text: [pupilInitials, text].filter(Boolean).join(' · '),
    })),
    { id: 'closeNote', label: t('log.detail.closeNote'), text: closeNote },
  ].filter(({ text }) => wordsOf(text).length);
}
