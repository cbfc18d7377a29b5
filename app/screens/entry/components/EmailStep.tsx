import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { codeBody } from '@/contract/account';
import { useForm } from '@/hooks/useForm';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import type { FailedLink } from '../hooks/useEntryLink';
import { EntryFrame } from './EntryFrame';
import { Submit } from './Submit';

interface Props {
  email: string;
  failedLink?: FailedLink;
  onSent: (email: string) => void;
}

export function EmailStep({ email, failedLink, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useSession();
  const language = useLanguage();
  const form = useForm({
    schema: codeBody,
    initial: { email },
    async onSubmit(body) {
      await requestCode(body.email, language);
      onSent(body.email);
    },
  });
  return (
    <EntryFrame title={t('entry.signIn.title')} lead={t('entry.signIn.lead')}>
      {failedLink && (
        <Notice tone="warning">{t('entry.signIn.linkExpired')}</Notice>
      )}
      <TextField
        label={t('entry.signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.field('email')}
      />
      <Submit form={form} label={t('entry.signIn.submit')} />
    </EntryFrame>
  );
}
