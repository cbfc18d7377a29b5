import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toFailure } from './failure';

export function useFailureText(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(error => t(`errors.${toFailure(error).code}`), [t]);
}
