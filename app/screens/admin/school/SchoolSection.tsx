import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { IconCard } from '@/components/IconCard';
import { Muted } from '@/components/Muted';
import { Page } from '@/components/Page';
import { Panel } from '@/components/Panel';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { useServerNow } from '@/hooks/useServerNow';
import { InviteDialog } from '../staff/modals/InviteDialog';
import { CloseSchoolCard } from './components/CloseSchoolCard';
import { SchoolDialog } from './modals/SchoolDialog';

function SchoolClock(): ReactElement {
  const { t } = useTranslation();
  return (
    <Fact
      icon="clock-outline"
      label={t('school.timeNow')}
      value={useFormat().time(useServerNow(5000))}
    />
  );
}

export default function SchoolSection(): ReactElement {
  const { t } = useTranslation();
  const { school } = useMe();
  const [editing, setEditing] = useState(false);
  const [inviting, setInviting] = useState(false);
  return (
    <Page>
      <Panel
        icon="school"
        title={t('school.title')}
        action={
          <Button mode="text" onPress={() => setEditing(true)}>
            {t('common.edit')}
          </Button>
        }
      >
        <Fact
          icon="label-outline"
          label={t('school.name')}
          value={school.name}
        />
        <Fact
          icon="earth"
          label={t('school.timeZone')}
          value={school.timeZone}
        />
        <SchoolClock />
        <Muted>{t('school.zoneHelp')}</Muted>
      </Panel>
      <IconCard
        icon="qrcode"
        title={t('school.invite')}
        subtitle={t('school.inviteHelp')}
        onPress={() => setInviting(true)}
      />
      <CloseSchoolCard />
      {editing && <SchoolDialog onClose={() => setEditing(false)} />}
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Page>
  );
}
