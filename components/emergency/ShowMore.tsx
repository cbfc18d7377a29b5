import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

const PER_TAP = 60;

interface Props {
  total: number;
  limit: number;
  onLimit: (limit: number) => void;
}

/** Lengthens a list in steps: a roll call can hold hundreds of people. */
export function ShowMore({
  total,
  limit,
  onLimit,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (total <= limit) return null;
  return (
    <Button mode="text" onPress={() => onLimit(limit + PER_TAP)}>
      {t('emergency.showMore', { left: total - limit })}
    </Button>
  );
}
