import type { ReactElement } from 'react';
import { fold } from '@/contract/fold';
import type { ImportProblem } from '@/contract/staffImport';
import type { Office } from '@/hooks/useOffice';
import { ShiftDialog } from '../../shifts/modals/ShiftDialog';
import { SiteDialog } from '../../sites/modals/SiteDialog';

interface Props {
  problem: ImportProblem;
  office: Office;
  onSaved: () => void;
  onClose: () => void;
}

/** Adds the site or shift that a list names and the school lacks. */
export function AddMissingDialog({
  problem: { code, value: name, siteName },
  office,
  ...dialog
}: Props): ReactElement {
  if (code === 'siteUnknown') return <SiteDialog site={{ name }} {...dialog} />;
  // "Morning" here most likely has the hours of "Morning" at another site.
  const namesake = office.shifts.find(shift => fold(shift.name) === fold(name));
  const siteId = office.sites.find(site => site.name === siteName)?.id;
  return (
    <ShiftDialog
      shift={{ ...namesake, id: undefined, name, siteId }}
      office={office}
      {...dialog}
    />
  );
}
