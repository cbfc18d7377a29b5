import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { Status } from '@/contract/vocabulary';
import { Tag } from '../Tag';

const LOOKS: Record<Status, { icon: IconName; tone: Tone }> = {
  open: { icon: 'bell-ring', tone: 'danger' },
  accepted: { icon: 'run-fast', tone: 'primary' },
  closed: { icon: 'check-circle', tone: 'success' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
};

export function StatusChip({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Tag {...LOOKS[status]} label={t(`vocabulary.status.${status}`)} />;
}
