import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnyLayer } from './layers';

/** Keeps a phone's screen reader off the screens while a layer covers them. */
export function UnderLayers({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const covered = useAnyLayer();
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}
