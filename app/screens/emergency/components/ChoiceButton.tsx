import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { Choice } from '../choices';
import type { RescueProps } from '../hooks/useRescue';

type Look = Omit<ComponentProps<typeof Button>, 'onPress' | 'children'>;

export function ChoiceButton({
  rescue,
  choice: { action, icon, tone, label },
  ...look
}: RescueProps & Look & { choice: Choice }): ReactElement {
  return (
    <Button
      mode="contained-tonal"
      icon={icon}
      tone={tone}
      loading={rescue.isSending(action)}
      onPress={() => rescue.start(action)}
      {...look}
    >
      {label}
    </Button>
  );
}
