import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LEVEL_ICONS } from '@/constants/theme';
import type { Level } from '@/contract/vocabulary';
import { Tag } from '../Tag';

export function LevelBadge({ level }: { level: Level }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      icon={LEVEL_ICONS[level]}
      label={t(`vocabulary.level.${level}`)}
      tone={level}
    />
  );
}
