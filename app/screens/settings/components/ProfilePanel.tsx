import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Fact } from '@/components/Fact';
import { FormDialog } from '@/components/FormDialog';
import { IconAction } from '@/components/IconAction';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { TextField } from '@/components/TextField';
import { ROLE_ICONS, SPACE } from '@/constants/theme';
import { profileBody } from '@/contract/account';
import { LIMITS } from '@/contract/limits';
import type { AlertRole } from '@/contract/vocabulary';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';

export function ProfilePanel(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { member, sites, shifts } = useMe();
  const update = useApiCommand('PATCH /me');
  const [renaming, setRenaming] = useState(false);
  const roles: AlertRole[] = member.isAdmin
    ? [...member.roles, 'administrator']
    : member.roles;
  const siteName = (siteId: string): string | undefined =>
    sites.find(({ id }) => id === siteId)?.name;
  return (
    <Panel
      icon="account"
      title={member.displayName}
      action={
        <IconAction
          icon="pencil-outline"
          label={t('settings.rename')}
          onPress={() => setRenaming(true)}
        />
      }
    >
      {roles.length > 0 && (
        <View style={styles.roles}>
          {roles.map(role => (
            <Tag
              key={role}
              tone="primary"
              icon={ROLE_ICONS[role]}
              label={t(`vocabulary.role.${role}`)}
            />
          ))}
        </View>
      )}
      <Fact
        icon="office-building"
        label={t('settings.mainSite')}
        value={siteName(member.mainSiteId)}
      />
      {shifts.map(({ id, name, siteId, weekdays, start, end }) => (
        <Fact
          key={id}
          icon="clock-outline"
          label={`${name} · ${siteName(siteId)}`}
          value={`${format.weekdays(weekdays)} · ${start}–${end}`}
        />
      ))}
      {renaming && (
        <FormDialog
          title={t('settings.rename')}
          schema={profileBody}
          initial={{ displayName: member.displayName }}
          onSubmit={body => update.mutateAsync({ body })}
          onClose={() => setRenaming(false)}
        >
          {form => (
            <TextField
              autoFocus
              label={t('entry.yourName')}
              hint={t('entry.yourNameHint')}
              maxLength={LIMITS.name}
              {...form.field('displayName')}
            />
          )}
        </FormDialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
