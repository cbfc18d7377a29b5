import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/locales/format';
import { useLanguage } from './useLanguage';
import { useMe } from './useMe';

/** Dates and durations in the reader's language and the school's time zone. */
export function useFormat(): Format {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useMe().school;
  return useMemo(
    () => createFormat(language, timeZone, t),
    [language, timeZone, t]
  );
}
