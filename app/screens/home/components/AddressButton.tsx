import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import type { SosDraft } from '../hooks/useSosDraft';

/** Opens the details to read to the 112 operator. */
export function AddressButton({ draft }: { draft: SosDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      mode="outlined"
      tone="neutral"
      icon="map-marker"
      onPress={() => draft.showCard({ failed: false })}
    >
      {t('home.call.address')}
    </Button>
  );
}
