import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/constants/theme';
import { useFailureText } from '@/hooks/useFailureText';
import { useOffice } from '@/hooks/useOffice';
import { ImportDone } from './components/ImportDone';
import { ImportPreview } from './components/ImportPreview';
import { ListChooser } from './components/ListChooser';
import { dueCount, useStaffImport } from './hooks/useStaffImport';

export default function StaffImportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failureText = useFailureText();
  const officeQuery = useOffice();
  const { previewed, checking, applying, failure, preview, apply, startOver } =
    useStaffImport();
  const [pasted, setPasted] = useState('');
  const [imported, setImported] = useState<number | null>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(!!pasted.trim() && imported === null, ({ data }) =>
    setLeaving(data.action)
  );

  if (imported !== null) return <ImportDone count={imported} />;

  const count =
    previewed && !previewed.result.problems.length
      ? dueCount(previewed.result)
      : 0;
  const footer = (
    <>
      {failure && (
        <Notice tone="danger">
          {failure.code === 'tooLarge'
            ? t('staffImport.tooLarge')
            : failureText(failure)}
        </Notice>
      )}
      {previewed && (
        <View style={styles.actions}>
          <Button mode="text" onPress={startOver}>
            {t('staffImport.another')}
          </Button>
          <Button
            disabled={count === 0}
            loading={applying || checking}
            onPress={() => apply(previewed.source, setImported)}
            style={styles.apply}
          >
            {count
              ? t('staffImport.apply', { count })
              : t('staffImport.applyBlocked')}
          </Button>
        </View>
      )}
    </>
  );
  return (
    <Screen
      back
      scroll={false}
      title={t('staffImport.title')}
      subtitle={previewed?.source.name}
      footer={(failure || previewed) && footer}
    >
      <QueryView query={officeQuery}>
        {office =>
          previewed ? (
            <ImportPreview
              result={previewed.result}
              office={office}
              onSchoolChanged={() => preview(previewed.source)}
            />
          ) : (
            <ListChooser
              office={office}
              pasted={pasted}
              checking={checking}
              onPaste={setPasted}
              onChoose={preview}
            />
          )
        }
      </QueryView>
      {leaving && (
        <ConfirmDialog
          danger
          title={t('common.discardTitle')}
          message={t('staffImport.discard')}
          confirmLabel={t('common.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  apply: { flexGrow: 1 },
});
