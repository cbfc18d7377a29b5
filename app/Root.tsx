import type { ReactElement } from 'react';
import { CrashGuard } from '@/components/CrashGuard';
import type { Services } from '@/services/createServices';
import { GestureRoot } from './GestureRoot';
import { Providers } from './Providers';
import { Gate } from './routes/Gate';

export function Root({ services }: { services: Services }): ReactElement {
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
