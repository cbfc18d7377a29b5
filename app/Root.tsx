import type { ReactElement } from 'react';
import { CrashGuard } from '@/components/CrashGuard';
import { GestureRoot } from './GestureRoot';
import { Providers, type ProvidersProps } from './Providers';
import { Gate } from './routes/Gate';

export function Root({
  services,
}: Pick<ProvidersProps, 'services'>): ReactElement {
  return (
    <GestureRoot>
      <Providers services={services}>
        <CrashGuard>
          <Gate />
        </CrashGuard>
      </Providers>
    </GestureRoot>
  );
}
