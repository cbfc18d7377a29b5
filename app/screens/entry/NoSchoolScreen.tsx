import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCalendars } from 'expo-localization';
import { Button } from '@/components/Button';
import { IconCard } from '@/components/IconCard';
import { Notice } from '@/components/Notice';
import type { Me } from '@/contract/account';
import { joinBody, newSchoolBody } from '@/contract/school';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useForm } from '@/hooks/useForm';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { AccountFooter } from './components/AccountFooter';
import { EntryFrame } from './components/EntryFrame';
import { Invitation } from './components/Invitation';
import { CreateFields, JoinFields } from './components/SchoolFields';

interface Props {
  me: Me;
  inviteCode: string;
  /** Told ahead, since this screen is gone by the time the school exists. */
  onFounding: (founding: boolean) => void;
}

/** Join school and Create school. Each keeps its text while the other shows. */
export function NoSchoolScreen({
  me,
  inviteCode,
  onFounding,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  useHardwareBack(() => setCreating(false), creating);

  const join = useApiCommand('POST /schools/join');
  const joinForm = useForm({
    schema: joinBody,
    initial: { inviteCode, displayName: '' },
    blame: { inviteNotValid: 'inviteCode' },
    onSubmit: body => join.mutateAsync({ body }),
  });

  const create = useApiCommand('POST /schools');
  const createForm = useForm({
    schema: newSchoolBody,
    initial: {
      name: '',
      siteName: '',
      displayName: '',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    },
    onSubmit(body) {
      onFounding(true);
      return create.mutateAsync({ body }, { onError: () => onFounding(false) });
    },
  });

  if (creating) {
    return (
      <EntryFrame
        key="create"
        title={t('entry.create.title')}
        lead={t('entry.create.lead')}
      >
        <CreateFields form={createForm} />
        <Button mode="text" onPress={() => setCreating(false)}>
          {t('entry.create.joinInstead')}
        </Button>
      </EntryFrame>
    );
  }

  return (
    <EntryFrame title={t('entry.join.title')}>
      {me.removedFrom && (
        <Notice
          tone="warning"
          icon="account-off"
          title={t('entry.removed.title', { school: me.removedFrom })}
        >
          {t('entry.removed.message')}
        </Notice>
      )}
      {me.invitations.map(invitation => (
        <Invitation key={invitation.memberId} {...invitation} />
      ))}
      <JoinFields form={joinForm} />
      <IconCard
        icon="domain-plus"
        title={t('entry.create.title')}
        subtitle={t('entry.create.offer')}
        onPress={() => setCreating(true)}
      />
      <AccountFooter email={me.user.email} />
    </EntryFrame>
  );
}
