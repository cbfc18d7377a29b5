import type { TFunction } from 'i18next';

/** "Bea, Ben and 3 more". */
export function someNames(
  shown: string[],
  total: number,
  t: TFunction
): string {
  const names = shown.join(', ');
  const count = total - shown.length;
  return count > 0 ? t('readiness.andMore', { names, count }) : names;
}
