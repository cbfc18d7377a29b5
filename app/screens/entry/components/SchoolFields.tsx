import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Fact } from '@/components/Fact';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { DEFAULT_RETENTION_MONTHS, LIMITS } from '@/contract/limits';
import type { joinBody, newSchoolBody } from '@/contract/school';
import type { FieldBinding, Form } from '@/hooks/useForm';
import { Submit } from './Submit';

function NameField(field: FieldBinding<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('entry.yourName')}
      hint={t('entry.yourNameHint')}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={LIMITS.name}
      {...field}
    />
  );
}

export function JoinFields({
  form,
}: {
  form: Form<z.input<typeof joinBody>>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('entry.join.code')}
        hint={t('entry.join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('inviteCode')}
      />
      <NameField {...form.field('displayName')} />
      <Submit form={form} label={t('entry.join.title')} />
    </>
  );
}

export function CreateFields({
  form,
}: {
  form: Form<z.input<typeof newSchoolBody>>;
}): ReactElement {
  const { t } = useTranslation();
  const zone = form.field('timeZone');
  return (
    <>
      <TextField
        label={t('entry.create.name')}
        autoCapitalize="words"
        maxLength={LIMITS.name}
        {...form.field('name')}
      />
      <TextField
        label={t('entry.create.site')}
        hint={t('entry.create.siteHint')}
        maxLength={LIMITS.name}
        {...form.field('siteName')}
      />
      <NameField {...form.field('displayName')} />
      <Fact
        icon="earth"
        label={t('entry.create.timeZone')}
        value={zone.error ?? zone.value}
      />
      <Notice tone="primary" icon="shield-lock">
        {t('entry.create.retention', { months: DEFAULT_RETENTION_MONTHS })}
      </Notice>
      <Submit form={form} label={t('entry.create.title')} />
    </>
  );
}
