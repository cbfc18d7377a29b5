import type { ReactElement } from 'react';
import type { FieldProps } from '@/components/FieldFrame';
import { Select } from '@/components/Select';
import type { Site } from '@/contract/site';

interface Props extends FieldProps<string> {
  sites: Site[];
  /** Offers the empty value under this name. */
  blankLabel?: string;
}

export function SiteSelect({
  sites,
  blankLabel,
  ...field
}: Props): ReactElement {
  const options = sites.map(site => ({ value: site.id, label: site.name }));
  return (
    <Select
      {...field}
      icon="office-building"
      options={
        blankLabel ? [{ value: '', label: blankLabel }, ...options] : options
      }
    />
  );
}
