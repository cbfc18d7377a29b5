import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useDevice } from '@/hooks/useDevice';
import { Button } from '../Button';

const EMERGENCY_NUMBER = '112';

interface Props {
  /** Filled red, for when calling is the thing to do. */
  urgent?: boolean;
  large?: boolean;
  onDialled?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Opens the dialer. The person places the call. */
export function Call112Button({
  urgent,
  large,
  onDialled,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();

  function dial(): void {
    device.dial(EMERGENCY_NUMBER);
    onDialled?.();
  }

  return (
    <Button
      mode={urgent ? 'contained' : 'outlined'}
      tone="danger"
      icon="phone"
      large={large}
      onPress={dial}
      style={style}
    >
      {t('common.call112')}
    </Button>
  );
}
