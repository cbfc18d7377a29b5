import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@/components/Panel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppearance } from '@/contexts/AppearanceContext';

export function AppearancePanel(): ReactElement {
  const { t } = useTranslation();
  const { scheme, language } = useAppearance();
  return (
    <Panel icon="theme-light-dark" title={t('settings.display')}>
      <SegmentedControl
        label={t('settings.appearance')}
        options={scheme.choices.map(value => ({
          value,
          label: t(`settings.choices.${value}`),
        }))}
        value={scheme.value}
        onChange={scheme.choose}
      />
      <SegmentedControl
        label={t('settings.language')}
        options={language.choices.map(value => ({
          value,
          label: t(`settings.choices.${value}`),
        }))}
        value={language.value}
        onChange={language.choose}
      />
    </Panel>
  );
}
