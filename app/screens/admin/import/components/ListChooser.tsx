import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { Muted } from '@/components/Muted';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { TextField } from '@/components/TextField';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { LIMITS } from '@/contract/limits';
import { ROLES } from '@/contract/vocabulary';
import { useDevice } from '@/hooks/useDevice';
import type { Office } from '@/hooks/useOffice';
import type { StaffListSource } from '../hooks/useStaffImport';

interface Props {
  office: Office;
  pasted: string;
  checking: boolean;
  onPaste: (text: string) => void;
  onChoose: (source: StaffListSource) => void;
}

export function ListChooser({
  office,
  pasted,
  checking,
  onPaste,
  onChoose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const { sayFailure } = useSnackbar();
  const [trouble, setTrouble] = useState<'tooLarge' | 'unreadable' | null>(
    null
  );
  const shiftNames = [...new Set(office.shifts.map(shift => shift.name))];

  async function chooseFile(): Promise<void> {
    setTrouble(null);
    try {
      const file = await device.pickFile();
      if (!file) return;
      if (file.size > LIMITS.importBytes) setTrouble('tooLarge');
      else onChoose({ name: file.name, content: await file.read() });
    } catch {
      setTrouble('unreadable');
    }
  }

  function saveTemplate(): void {
    // With the byte-order mark, Excel saves the filled-in file as UTF-8.
    const content = `\ufeff${t('staffImport.templateHeader')}\r\n`;
    device
      .saveFile({
        name: t('staffImport.templateName'),
        mimeType: 'text/csv',
        content,
      })
      .catch(sayFailure);
  }

  return (
    <Page>
      <Panel icon="file-delimited-outline" title={t('staffImport.howTitle')}>
        <Muted>{t('staffImport.how')}</Muted>
        {trouble && (
          <Notice tone="danger">{t(`staffImport.${trouble}`)}</Notice>
        )}
        <Button icon="folder-open" loading={checking} onPress={chooseFile}>
          {t('staffImport.chooseFile')}
        </Button>
        <Button mode="outlined" icon="download" onPress={saveTemplate}>
          {t('staffImport.template')}
        </Button>
      </Panel>
      <Panel icon="content-paste" title={t('staffImport.pasteTitle')}>
        <TextField
          multiline
          numberOfLines={5}
          autoCapitalize="none"
          autoCorrect={false}
          contentStyle={styles.pasted}
          label={t('staffImport.pasteLabel')}
          value={pasted}
          onChange={onPaste}
        />
        <Button
          disabled={!pasted.trim()}
          loading={checking && !!pasted}
          onPress={() =>
            onChoose({ name: t('staffImport.pasted'), content: pasted })
          }
        >
          {t('staffImport.preview')}
        </Button>
      </Panel>
      <Panel icon="help-circle-outline" title={t('staffImport.guideTitle')}>
        <Fact
          label={t('staffImport.field.roles')}
          value={ROLES.map(role => t(`vocabulary.roleShort.${role}`)).join(
            ', '
          )}
        />
        <Fact
          label={t('staffImport.field.mainSiteId')}
          value={office.sites.map(site => site.name).join(' · ')}
        />
        {shiftNames.length > 0 && (
          <Fact
            label={t('staffImport.field.shiftIds')}
            value={shiftNames.join(', ')}
          />
        )}
        <Muted>{t('staffImport.guideMissing')}</Muted>
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({ pasted: { maxHeight: 200 } });
