import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { StaffMember } from '@/contract/member';
import { ConfirmNewDialog } from '../modals/ConfirmNewDialog';
import { STANDING_LOOKS } from '../standing';

export function Newcomers({ staff }: { staff: StaffMember[] }): ReactElement {
  const { t } = useTranslation();
  const [reviewing, setReviewing] = useState(false);
  const newcomers = staff.filter(person => person.isNew);
  return (
    <>
      {newcomers.length > 0 && (
        <Notice {...STANDING_LOOKS.new} onPress={() => setReviewing(true)}>
          {t('staff.newcomers.waiting', { count: newcomers.length })}
        </Notice>
      )}
      {reviewing && (
        <ConfirmNewDialog
          newcomers={newcomers}
          onClose={() => setReviewing(false)}
        />
      )}
    </>
  );
}
