import { useState } from 'react';
import { altersStaff, type ImportResult } from '@/contract/staffImport';
import type { ApiFailure } from '@/hooks/failure';
import { useApiCommand } from '@/hooks/useApiCommand';

export interface StaffListSource {
  name: string;
  content: Uint8Array | string;
}

interface StaffImport {
  previewed: { source: StaffListSource; result: ImportResult } | null;
  checking: boolean;
  applying: boolean;
  failure: ApiFailure | null;
  preview: (source: StaffListSource) => void;
  apply: (source: StaffListSource, onDone: (count: number) => void) => void;
  startOver: () => void;
}

/** Long enough to send 2 MB over a slow link. */
const DEADLINE_MS = 60_000;

export function dueCount({ rows }: ImportResult): number {
  return rows.filter(altersStaff).length;
}

export function useStaffImport(): StaffImport {
  const check = useApiCommand('POST /members/import', {
    refresh: false,
    deadline: DEADLINE_MS,
  });
  const store = useApiCommand('POST /members/import', {
    deadline: DEADLINE_MS,
  });
  const [previewed, setPreviewed] = useState<StaffImport['previewed']>(null);

  function preview(source: StaffListSource): void {
    store.reset();
    check.mutate(
      { query: { preview: 'true' }, body: source.content },
      { onSuccess: result => setPreviewed({ source, result }) }
    );
  }

  return {
    previewed,
    checking: check.isPending,
    applying: store.isPending,
    failure: store.error ?? check.error,
    preview,
    apply(source, onDone) {
      store.mutate(
        { query: {}, body: source.content },
        {
          onSuccess: result => onDone(dueCount(result)),
          // The school has changed since the preview; a new one shows how.
          onError: ({ code }) => code === 'invalid' && preview(source),
        }
      );
    },
    startOver() {
      check.reset();
      store.reset();
      setPreviewed(null);
    },
  };
}
