import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { sessionBody } from '@/contract/account';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import type { FailedLink } from '../hooks/useEntryLink';
import { EntryFrame } from './EntryFrame';
import { Submit } from './Submit';

interface Props {
  email: string;
  failedLink?: FailedLink;
  onBack: () => void;
}

export function CodeStep({ email, failedLink, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const { requestCode, signIn } = useSession();
  const { say, sayFailure } = useSnackbar();
  const language = useLanguage();
  const form = useForm({
    schema: sessionBody,
    initial: { email, code: failedLink?.code ?? '' },
    blame: { codeNotValid: 'code' },
    onSubmit: body => signIn(body.email, body.code),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email, language),
    onSuccess: () => say(t('entry.code.resent')),
    onError: sayFailure,
  });
  useHardwareBack(onBack);
  const failure = form.refused
    ? null
    : (form.failure ?? failedLink?.failure ?? null);
  return (
    <EntryFrame
      title={t('entry.code.title')}
      lead={t('entry.code.lead', { email })}
    >
      <TextField
        autoFocus
        label={t('entry.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        {...form.field('code')}
      />
      <Submit form={{ ...form, failure }} label={t('entry.signIn.submit')} />
      <View>
        <Button mode="text" loading={resend.isPending} onPress={resend.mutate}>
          {t('entry.code.resend')}
        </Button>
        <Button mode="text" onPress={onBack}>
          {t('entry.code.otherAddress')}
        </Button>
      </View>
    </EntryFrame>
  );
}
